import { formatItemsTotal } from './orderAmounts';

function buildItem(currency: string) {
  return { product_id: 'pot', quantity: 3, unit_price: 19.99, currency };
}

it('sums quantity times unit price', () => {
  expect(formatItemsTotal([buildItem('USD'), buildItem('USD')])).toBe('$119.94');
});

it('has no total for two currencies', () => {
  expect(formatItemsTotal([buildItem('USD'), buildItem('MXN')])).toBeNull();
});

it('has no total for a malformed currency', () => {
  expect(formatItemsTotal([buildItem('R$')])).toBeNull();
});
