import { createRasterStyle, type BaseStyle } from './baseStyle';

const MAX_URL_LENGTH = 2000;
/** Most imagery ends here; where it ends sooner, the map enlarges the last level that it finds. */
const CUSTOM_MAX_ZOOM = 19;
const URL_PATTERN = /^(https?):\/\/(?:[^\s/@]*@)?([^\s/:?#@]+)(?::\d+)?[/?]\S*$/i;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Undoes what copying from an address bar does to the placeholders, and picks one subdomain. */
export function normalizeTileUrl(text: string): string {
  return text
    .trim()
    .replace(/^https?:/i, (scheme) => scheme.toLowerCase())
    .replace(/(?:\{|%7B)([xyzs])(?:\}|%7D)/gi, (_, name: string) => `{${name.toLowerCase()}}`)
    .replace('{s}', 'a');
}

/** Returns a message for the user, or null when `urlTemplate` is usable. */
export function validateTileUrl(urlTemplate: string): string | null {
  if (urlTemplate.length > MAX_URL_LENGTH) return 'This address is too long.';
  const [, scheme, host = ''] = URL_PATTERN.exec(urlTemplate) ?? [];
  if (!scheme) return 'Enter a full address, such as https://tiles.example.com/{z}/{x}/{y}.png';
  // iOS, Android and HTTPS pages all block cleartext requests to other hosts.
  if (scheme === 'http' && !LOOPBACK_HOSTS.includes(host)) {
    return 'The address must start with https://';
  }
  const missingNames = ['{z}', '{x}', '{y}'].filter((name) => !urlTemplate.includes(name));
  return missingNames.length > 0 ? `The address lacks ${missingNames.join(', ')}.` : null;
}

export function createCustomStyle(urlTemplate: string): BaseStyle {
  return {
    style: createRasterStyle([{ urlTemplate, tileSizePx: 256, maxZoom: CUSTOM_MAX_ZOOM }]),
    credit: URL_PATTERN.exec(urlTemplate)?.[2] ?? '',
  };
}
