/** Splits `values` into consecutive arrays of `batchSize`; the last one can be shorter. */
export function splitIntoBatches<T>(values: readonly T[], batchSize: number): T[][] {
  const batches: T[][] = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}
