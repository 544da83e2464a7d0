import type { OrderItem } from '@baton/contracts';

import { formatAmount } from '../rules/amountFormat';

// Intl throws on a currency of any other form.
const CURRENCY_CODE = /^[a-z]{3}$/i;

/** Returns the price of `items`, or null unless they share one valid currency. */
export function formatItemsTotal(items: OrderItem[]): string | null {
  const currency = items[0]?.currency ?? '';
  if (!CURRENCY_CODE.test(currency) || items.some(item => item.currency !== currency)) {
    return null;
  }
  const total = items.reduce((sum, item) => sum + item.quantity * item.unit_price, 0);
  return formatAmount(Math.round(total * 100), currency);
}
