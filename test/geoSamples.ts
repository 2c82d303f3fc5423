// Builders for small files. Positions are [lat, lon].

export function toKmlCoordinates(positions) {
  return `<coordinates>${positions.map(([lat, lon]) => `${lon},${lat},0`).join(' ')}</coordinates>`;
}

export function toKmlPolygon(...rings) {
  const boundaries = rings.map((ring, index) => {
    const tag = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tag}><LinearRing>${toKmlCoordinates([...ring, ring[0]])}</LinearRing></${tag}>`;
  });
  return `<Polygon>${boundaries.join('')}</Polygon>`;
}

/** `placemarks` maps each name to the rest of its placemark. */
export function toKml(placemarks) {
  const elements = Object.entries(placemarks).map(
    ([name, body]) => `<Placemark><name>${name}</name>${body}</Placemark>`,
  );
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${elements.join('')}</Document></kml>`;
}

export function toTable(positions) {
  return ['lat,lon', ...positions].join('\n');
}
