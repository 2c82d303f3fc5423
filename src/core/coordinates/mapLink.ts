const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** Other maps, such as Yandex and ArcGIS, use the same parameters with the longitude first. */
const LATITUDE_FIRST_LINK_PATTERN =
  /^(?:geo:|(?:https?:\/\/)?(?:\w+\.)?(?:google|apple|openstreetmap|osm|waze)\b)/i;

/** In order of preference: a marked position comes before the centre of the map's view. */
const COORDINATE_PATTERNS = [
  new RegExp(`^.*!3d${DECIMAL}!4d${DECIMAL}`),
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?([^&(#]+)/,
  new RegExp(`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`),
  /\/maps\/(?:place|search|dir\/[^/]*)\/([^/?]+)/,
  // "geo:0,0?q=address" carries no position.
  new RegExp(String.raw`^geo:(?!0,0\?q=)${DECIMAL}, ?${DECIMAL}`, 'i'),
  /[?&](?:ll|center)=([^&#]+)/,
  // The view of a route is centred between its ends.
  new RegExp(`^(?!.*/maps/dir/).*?@${DECIMAL},${DECIMAL}`),
  new RegExp(String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`),
];

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A malformed escape elsewhere in the link does not affect its coordinates.
    return link;
  }
}

/** Returns the `geo:` or web link in `text`, which a maps app may have prefixed with a name. */
export function findLink(text: string): string | undefined {
  return /(?:\bgeo:|https?:\/\/|\bgoogle\.[a-z.]+\/|\bgoo\.gl\/)(?:, |\S){0,4000}/i.exec(text)?.[0];
}

/** The parts of `link` that may be a coordinate pair, most specific first. */
export function findPairCandidates(link: string): string[] {
  if (!LATITUDE_FIRST_LINK_PATTERN.test(link)) return [];
  const decodedLink = decodeLink(link);
  return COORDINATE_PATTERNS.flatMap(
    (pattern) => pattern.exec(decodedLink)?.slice(1).join(', ') ?? [],
  );
}
