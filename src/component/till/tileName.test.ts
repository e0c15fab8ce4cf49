import { cutInTheMiddle } from './tileName';

test('a name that needs three lines keeps its last words', () => {
  expect(cutInTheMiddle('Sourdough loaf', 12)).toBeNull();
  expect(cutInTheMiddle('Elderflower', 6)).toBeNull();
  expect(cutInTheMiddle('Farm shop organic honey 500 g', 12)).toEqual([
    'Farm shop organic',
    'honey 500 g',
  ]);
});
