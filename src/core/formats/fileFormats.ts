export type FileFormat = 'csv' | 'gpx' | 'kml' | 'kmz' | 'geojson';

/** Each key is also the format's file name extension. */
export const FILE_FORMATS: Record<FileFormat, { label: string; hint: string; mimeType: string }> = {
  csv: { label: 'CSV', hint: 'Spreadsheets', mimeType: 'text/csv' },
  gpx: { label: 'GPX', hint: 'GPS units and hiking apps', mimeType: 'application/gpx+xml' },
  kml: { label: 'KML', hint: 'Google Earth', mimeType: 'application/vnd.google-earth.kml+xml' },
  kmz: {
    label: 'KMZ',
    hint: 'Google Earth, with photos',
    mimeType: 'application/vnd.google-earth.kmz',
  },
  geojson: { label: 'GeoJSON', hint: 'QGIS and web maps', mimeType: 'application/geo+json' },
};
