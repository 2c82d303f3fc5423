/**
 * Each has a contrast of at least 3:1 on white and on black, so that it reads in both themes and
 * on the map's white line casing. Neighbours in the list are far apart in hue.
 */
export const ITEM_COLORS = [
  { name: 'Orange', hex: '#E05E00' },
  { name: 'Blue', hex: '#1F6FEB' },
  { name: 'Magenta', hex: '#D6249F' },
  { name: 'Teal', hex: '#0096A8' },
  { name: 'Red', hex: '#DC2040' },
  { name: 'Violet', hex: '#9645F5' },
  { name: 'Green', hex: '#1A9A3C' },
  { name: 'Gold', hex: '#A68500' },
] as const;

/** The first of the colors that occur least often in `usedColors`. */
export function pickItemColor(usedColors: readonly string[]): string {
  const countUses = (hex: string) => usedColors.filter((color) => color === hex).length;
  return ITEM_COLORS.map((color): string => color.hex).reduce((best, hex) =>
    countUses(hex) < countUses(best) ? hex : best,
  );
}
