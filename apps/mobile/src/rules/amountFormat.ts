import { getLocale } from '../i18n/i18n';

const CENTS_PER_UNIT = 100;

export function formatAmount(cents: number, currency: string): string {
  const digitCount = countFractionDigits(cents);
  return (cents / CENTS_PER_UNIT).toLocaleString(getLocale(), {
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
