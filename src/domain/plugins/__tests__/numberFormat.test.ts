import { formatChange, formatPrice, formatTemperature } from '../numberFormat';

it.each([
  [14_782_000, '14,782,000'],
  [5969.34, '5,969.34'],
  [228.4, '228.40'],
  [0.01234, '0.0123'],
])('formats the price %d as %s', (price, expected) => {
  expect(formatPrice(price)).toBe(expected);
});

it.each([
  [1.2, '+1.20%'],
  [-0.8, '−0.80%'],
  [0, '0.00%'],
])('formats the change %d as %s', (changePercent, expected) => {
  expect(formatChange(changePercent)).toBe(expected);
});

it.each([
  [13.6, '14°'],
  [-3, '−3°'],
  [-0.2, '0°'],
])('formats the temperature %d as %s', (temperature, expected) => {
  expect(formatTemperature(temperature)).toBe(expected);
});
