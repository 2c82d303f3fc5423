import type { Position } from './geo/position';

/** Phones list Google Maps first, then the platform's default maps app. */
export function getDirectionsUrls(destination: Position, label: string) {
  // toFixed never gives exponent notation, which maps apps cannot parse.
  const formatDegrees = (degrees: number) => degrees.toFixed(7).replace(/\.?0+$/, '');
  const latLon = `${formatDegrees(destination.lat)},${formatDegrees(destination.lon)}`;
  // A geo: URI delimits its label with parentheses.
  const geoLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return {
    android: [`google.navigation:q=${latLon}&mode=w`, `geo:0,0?q=${latLon}(${geoLabel})`],
    ios: [
      `comgooglemaps://?daddr=${latLon}&directionsmode=walking`,
      `https://maps.apple.com/?daddr=${latLon}&dirflg=w`,
    ],
    web: `https://www.google.com/maps/dir/?api=1&destination=${latLon}`,
  };
}
