import type { Feature } from './feature';

/** Each list is in order of preference, and matches the output of `normalizeKey`. */
const NAME_PATTERNS = [
  /^name$/,
  /^(title|label|item|nom|nombre|nome|naam|navn|namn|nazwa|naziv|bezeichnung|название|名称)$/,
  /^((field|plot|parcel|site|place|point|waypoint|feature|track|trail|schlag) ?name|production ?place)$/,
  /^(waypoint|point|field|plot|parcel|site|station|ident)$/,
  / name$|^(place|city)$/,
];
const NOTES_PATTERNS = [
  /^(description|desc|notes?)$/,
  /^(comments?|cmt|remarks?|beschreibung|descripcion|descricao)$/,
];
/** Styling, and values that the app stores elsewhere or computes itself. */
const IGNORED_KEY_PATTERN =
  /^(kind|time|area m2|length m|perimeter m|(stroke|fill|marker|style)( .*)?|tessellate|extrude|visibility)$/;

/** "decimalLatitude (°)" becomes "decimal latitude". */
export function normalizeKey(key: string): string {
  return key
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\uffff]+/g, ' ')
    .trim();
}

/** The indexes of the keys that match, ordered by pattern and then by index. */
export function findKeyIndexes(keys: readonly string[], patterns: readonly RegExp[]): number[] {
  return patterns.flatMap((pattern) =>
    keys.flatMap((key, index) => (pattern.test(key) ? index : [])),
  );
}

type AttributeReader = (values: readonly string[]) => Pick<Feature, 'name' | 'notes'>;

/** Picks the name and notes from attributes. Without notes, the other attributes are listed. */
export function createAttributeReader(keys: readonly string[]): AttributeReader {
  const normalizedKeys = keys.map(normalizeKey);
  const nameIndexes = findKeyIndexes(normalizedKeys, NAME_PATTERNS);
  const notesIndexes = findKeyIndexes(normalizedKeys, NOTES_PATTERNS);
  const listedIndexes = normalizedKeys.flatMap((key, index) =>
    key === '' || IGNORED_KEY_PATTERN.test(key) ? [] : index,
  );

  return (values) => {
    const nameIndex = nameIndexes.find((index) => values[index]) ?? -1;
    const notesIndex = notesIndexes.find((index) => values[index]) ?? -1;
    const notes =
      values[notesIndex] ??
      listedIndexes
        .filter((index) => index !== nameIndex && values[index])
        .map((index) => `${keys[index]}: ${values[index]}`)
        .join('\n');
    return { name: values[nameIndex] ?? '', notes };
  };
}

/** For key-value pairs. Consecutive features nearly always share keys, so the reader is reused. */
export function createEntryReader() {
  let signature = '';
  let readValues = createAttributeReader([]);
  return (entries: readonly [key: string, value: string][]) => {
    const keys = entries.map((entry) => entry[0]);
    if (keys.join('\n') !== signature) {
      signature = keys.join('\n');
      readValues = createAttributeReader(keys);
    }
    return readValues(entries.map((entry) => entry[1]));
  };
}
