import { suggestLedColor } from '../suggestLedColor';

test('a coloured background is suggested at full brightness', () => {
  expect(suggestLedColor({ type: 'color', color: '#008000' })).toBe('#00FF00');
});

test.each(['#000000', '#101828', '#808088'])('the neutral background %s suggests white', color => {
  expect(suggestLedColor({ type: 'color', color })).toBe('#FFFFFF');
});

test('an image background suggests white', () => {
  expect(suggestLedColor({ type: 'image', kind: 'image', fileName: 'a.png' })).toBe('#FFFFFF');
});
