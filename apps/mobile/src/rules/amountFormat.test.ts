import { formatAmount, formatEditableAmount } from './amountFormat';

it.each([
  [1_890_000, 'MXN', '$18,900'],
  [123_450, 'BRL', 'R$1,234.50'],
  [0, 'EUR', '€0'],
])('formats %i cents of %s as %s', (cents, currency, expected) => {
  expect(formatAmount(cents, currency)).toBe(expected);
});

it.each([
  [null, ''],
  [123_400, '1234'],
  [123_405, '1234.05'],
])('offers %s cents for editing as "%s"', (cents, expected) => {
  expect(formatEditableAmount(cents)).toBe(expected);
});
