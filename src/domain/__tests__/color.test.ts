import { convertHexToHsv, convertHsvToHex, parseHexColor } from '../color';

test.each(['0f0', '#0F0', '00ff00', ' #00FF00 ', '00 ff 00', '＃００ｆｆ００'])(
  'parseHexColor reads %j as green',
  input => {
    expect(parseHexColor(input)).toBe('#00FF00');
  },
);

test.each(['', '#', '0f', '0f00', '00ff0g', '#00ff0080', 'green'])(
  'parseHexColor rejects %j',
  input => {
    expect(parseHexColor(input)).toBeNull();
  },
);

test('hue 120 at full saturation and value is green', () => {
  expect(convertHsvToHex({ h: 120, s: 100, v: 100 })).toBe('#00FF00');
});

test('grey takes the fallback hue', () => {
  expect(convertHexToHsv('#808080', 200)).toEqual({ h: 200, s: 0, v: 50 });
});

test('a hue that rounds to 360 wraps to 0', () => {
  expect(convertHexToHsv('#FF0001').h).toBe(0);
});
