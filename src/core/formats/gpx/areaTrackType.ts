/** GPX has no polygons. An area is a track of this `type`, with one closed segment per ring. */
export const AREA_TRACK_TYPE = 'Area boundary';
