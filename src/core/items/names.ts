import { KIND_LABELS } from './describe';
import { MAX_NAME_LENGTH, type ItemKind } from './model';

/** "Area 3": the lowest number that no name in `usedNames` has. */
export function findNextName(kind: ItemKind, usedNames: readonly string[]): string {
  const names = new Set(usedNames);
  let number = 1;
  while (names.has(`${KIND_LABELS[kind]} ${number}`)) number++;
  return `${KIND_LABELS[kind]} ${number}`;
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Shortens `name` as far as `suffix` needs to fit. */
export function addNameSuffix(name: string, suffix: string): string {
  return truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

export function getCopyName(name: string): string {
  return addNameSuffix(name, ' copy');
}
