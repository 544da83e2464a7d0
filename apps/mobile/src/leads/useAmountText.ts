import { formatAmount } from '../rules/amountFormat';
import { useMembership } from '../session/sessionContext';

/** Returns `cents` in the organization's currency, or null if there is no amount. */
export function useAmountText(cents: number | null = null): string | null {
  const currency = useMembership().org_currency;
  return cents === null ? null : formatAmount(cents, currency);
}
