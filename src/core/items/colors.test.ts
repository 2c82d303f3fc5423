import { ITEM_COLORS } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const getContrast = (lighter, darker) =>
  (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);

test.each(ITEM_COLORS)('$name has a contrast of 3:1 on light and dark surfaces', ({ hex }) => {
  expect(getContrast('#F2F4EF', hex)).toBeGreaterThanOrEqual(3);
  expect(getContrast(hex, '#161B17')).toBeGreaterThanOrEqual(3);
});
