const CENTS_PER_UNIT = 100;

export function formatAmount(cents: number, currency: string): string {
  const digitCount = countFractionDigits(cents);
  return (cents / CENTS_PER_UNIT).toLocaleString(undefined, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** Returns ungrouped text, which the server parses to `cents` in every country. */
export function formatEditableAmount(cents: number | null): string {
  return cents === null ? '' : (cents / CENTS_PER_UNIT).toFixed(countFractionDigits(cents));
}

function countFractionDigits(cents: number): number {
  return cents % CENTS_PER_UNIT === 0 ? 0 : 2;
}
