/** 52,573.43 m² with a perimeter of 917.60 m, as [lat, lon]. */
export const PARCEL = [
  [45, 10],
  [45, 10.003],
  [45.002, 10.003],
  [45.002, 10],
];

/** 4,381.14 m² inside PARCEL, as [lat, lon]. */
export const POND = [
  [45.0005, 10.001],
  [45.0005, 10.002],
  [45.001, 10.002],
  [45.001, 10.001],
];
