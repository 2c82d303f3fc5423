export const DISCLAIMER_TITLE = 'Measurements are approximate';

export const DISCLAIMER_TEXT =
  'Areas and lengths are worked out from WGS84 coordinates, and GPS positions can be off by ' +
  'several metres, more under trees or near buildings. This app is unsuitable for critical uses, ' +
  'such as legal surveys, construction, or navigation that your safety depends on.';
