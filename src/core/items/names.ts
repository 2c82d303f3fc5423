import { MAX_NAME_LENGTH, type ItemKind } from './model';

const NAME_PREFIXES: Record<ItemKind, string> = { path: 'Path', area: 'Area', point: 'Point' };
const COPY_SUFFIX = ' copy';

/** "Area 3": the lowest number that no name in `usedNames` has. */
export function findNextName(kind: ItemKind, usedNames: readonly string[]): string {
  const names = new Set(usedNames);
  let number = 1;
  while (names.has(`${NAME_PREFIXES[kind]} ${number}`)) number++;
  return `${NAME_PREFIXES[kind]} ${number}`;
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

export function getCopyName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
