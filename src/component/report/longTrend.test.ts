import { MOST_BARS, stretchAround, worthDrawing } from './longTrend';

const months = (length, ...sold) =>
  Array.from({ length }, (_, index) => ({ index, sales: sold.includes(index) ? 1 : 0 }));

test('empty ends are dropped only from a trend that is too long to draw', () => {
  expect(worthDrawing(months(MOST_BARS, 5))).toHaveLength(MOST_BARS);
  expect(worthDrawing(months(500, 300, 302)).map(month => month.index)).toEqual([300, 301, 302]);
  expect(worthDrawing(months(500))).toHaveLength(500);
});

test('every month can be brought into view', () => {
  const all = months(250);
  for (const month of all) {
    const shown = stretchAround(all, month.index);
    expect(shown).toContain(month);
    expect(shown).toHaveLength(MOST_BARS);
  }
});
