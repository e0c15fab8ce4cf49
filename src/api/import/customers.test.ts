import { preview, SKIP, UPDATE } from '../../../test/importing';
import { dumpTables, openShop } from '../../../test/shop';
import { profitAndLoss } from '../report/profit';
import { ALL_DAYS } from '../value/day';
import { importRows } from './importRows';

const SHEET = `First name,Last name,Company,Phone,Email,Street,City,VAT number,Balance
Ada,Brook,,'+44 7700 900123,ada@example.com,1 Mill Lane,Hexham,,"1,250.50"
,,Corner Café,07700 900456,not an address,,,GB123,(20.00)
Total,,,,,,,,1230.50`;

async function load(books, content, choices = SKIP) {
  const { reading, plan } = await preview(books, content, choices, 'customers');
  await importRows(books, reading, choices);
  return plan;
}

test('customers come in with their opening balances, which are no revenue, and only once', async () => {
  const { books } = await openShop({ pro: false });
  const plan = await load(books, SHEET);
  expect(plan).toMatchObject({ total: 125_050, counts: { add: 2, leftOut: 1 } });
  expect(plan.toCheck[0].problems[0]).toContain('Email “not an address” is not allowed');
  expect((await load(books, SHEET, UPDATE)).counts).toMatchObject({ add: 0, unchanged: 2 });
  expect(dumpTables().customer).toMatchObject([
    {
      name: 'Ada Brook',
      phone: '+44 7700 900123',
      address: '1 Mill Lane\nHexham',
      openingBalance: 125_050,
    },
    { name: 'Corner Café', email: '', taxNumber: 'GB123', openingBalance: -2000 },
  ]);
  expect((await profitAndLoss(books, ALL_DAYS)).revenue).toBe(0);
});

test('a mended balance is taken, unless the customer has traded since', async () => {
  const { books, addItem, sell } = await openShop();
  await load(books, 'Name,Owes\nAda,10\nBo,10');
  await sell([[await addItem(), 1]], { customerId: 2 });
  const plan = await load(books, 'Name,Phone,Owes\nBo,555 0100,15.50\nAda,,12', UPDATE);
  expect(plan.toCheck).toMatchObject([
    { problems: [expect.stringContaining('sales or payments')] },
  ]);
  expect(dumpTables().customer).toMatchObject([
    { name: 'Ada', openingBalance: 1200 },
    { name: 'Bo', phone: '555 0100', openingBalance: 1000 },
  ]);
});

test('a shared phone number or name is a question, and never a rename', async () => {
  const { books } = await openShop();
  await load(books, 'Name,Phone\nAda,07700 900123\nBo,07700 900456\nCy,07700 900789');
  const file = 'Name,Phone\nSam,07700 900123\nBo,07700 900000\nCy,+44 7700 900789';
  const { plan } = await preview(books, file, UPDATE, 'customers');
  expect(plan.steps.map(step => step.action)).toEqual(['ask', 'ask', 'update']);
});
