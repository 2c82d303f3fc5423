import { ITEM_COLORS } from '../items/colors';

/** Steps of the golden angle keep any number of hues as far apart as they can be. */
const GOLDEN_ANGLE_DEG = 137.508;
const LIGHTNESSES_PERCENT = [24, 58, 36];

function generateColor(index: number): string {
  const hueDeg = ((index * GOLDEN_ANGLE_DEG) % 360).toFixed(1);
  return `hsl(${hueDeg}, 65%, ${LIGHTNESSES_PERCENT[index % LIGHTNESSES_PERCENT.length]}%)`;
}

/** Keeps the first use of each color, and gives every repeat one that is not in use. */
export function makeColorsDistinct(colors: readonly string[]): string[] {
  const normalizedColors = colors.map((color) => color.toUpperCase());
  const unclaimedColors = new Set(normalizedColors);
  const spareColors = ITEM_COLORS.map(({ hex }) => hex).filter((hex) => !unclaimedColors.has(hex));
  let generatedCount = 0;
  return normalizedColors.map((color) => {
    const isFirstUse = unclaimedColors.delete(color);
    return isFirstUse ? color : (spareColors.shift() ?? generateColor(generatedCount++));
  });
}
