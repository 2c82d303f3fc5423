export const CSV_HEADER = 'item,kind,seq,lat,lon,altitude_m,accuracy_m,recorded_at,photo_files';

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. Text that already
 * looks escaped gets one too, so that removing one apostrophe always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
