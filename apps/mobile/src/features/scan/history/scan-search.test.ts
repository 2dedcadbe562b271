import { createSavedResult } from '../../../../test/halal-actions';
import { createScanSearch } from './scan-search';

const { scan: sweets } = createSavedResult('sugar, E471', { manufacturerAnswer: 'From palm oil' });
const dessert = {
  ...createSavedResult('milk, sugar').scan,
  title: 'Crème brûlée',
  barcode: '0042100005264',
};
const searchScans = createScanSearch([sweets, dessert]);

it.each([
  ['a name without its accents', 'CREME bru', [dessert]],
  ['a barcode as printed', '042100005264', [dessert]],
  ['an ingredient', 'e471', [sweets]],
  ["the manufacturer's answer", 'palm', [sweets]],
  ['nothing', ' ', [sweets, dessert]],
  ['words of two scans', 'milk palm', []],
])('searches by %s', (_, query, expectedScans) => {
  expect(searchScans(query)).toEqual(expectedScans);
});
