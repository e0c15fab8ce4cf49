import { restore } from '../../../test/backupFiles';
import { released } from '../../../test/released';
import { openEmptyBooks } from '../../../test/shop';
import { listCustomers } from './findCustomers';

test('customers from 1.0.0, which did not search addresses, are found by address', async () => {
  const { books } = await openEmptyBooks();
  await restore(books, released('format-1-shop.backup'));
  const found = async term => (await listCustomers(books, term)).rows.map(row => row.name);

  expect(await found('MILL lane')).toEqual(['North School', 'Quay Café']);
  expect(await found('cafe mill')).toEqual(['Quay Café']);
  expect(await found('harbour')).toEqual([]);
});
