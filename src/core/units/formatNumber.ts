/** "1,234.50" in every locale. Intl is avoided because each call is slow on Hermes. */
export function formatNumber(value: number, decimalCount = 2): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const [integerDigits = '', fractionDigits] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sign}${groupedDigits}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

/** "1 point" or "5,000 points", for a `noun` whose plural ends in "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count, 0)} ${noun}${count === 1 ? '' : 's'}`;
}
