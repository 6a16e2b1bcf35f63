import { parseQuantityText } from '../quantityText';

test.each(['14.5', '14,5', ' 14.5시간 ', '１４．５'])('reads "%s" as 14.5', (text) => {
  expect(parseQuantityText(text)).toBe(14.5);
});

test.each(['14:30', '1,000', '14 5', '-3', '1.2.3', '.'])('rejects "%s"', (text) => {
  expect(parseQuantityText(text)).toBeNull();
});
