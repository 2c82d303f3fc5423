export const CROSSING_WARNING = 'area may be inaccurate: edges cross';
