/** `predicate` is false below some index, and true from there up to `maxIndex`. */
export function findFirstIndex(maxIndex: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = maxIndex;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
