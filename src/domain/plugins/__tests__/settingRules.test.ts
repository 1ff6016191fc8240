import fc from 'fast-check';

import { setTimeZone } from '../../../../test/support/timeZone';
import {
  cityRule,
  currencyRule,
  futureInstantRule,
  labelRule,
  marqueeSpeedRule,
  messageRule,
  pastDateRule,
  symbolRule,
} from '../settingRules';
import { type SettingRule, type SettingValue, validateSettings } from '../settings';

const NOW = Date.parse('2027-01-11T09:41:00Z');
const FAMILY_EMOJI = '👨‍👩‍👧';
const FULL_WIDTH_OFFSET = 0xfee0;

function validateInput(rule: SettingRule, input: SettingValue, time = NOW) {
  const { settings, errors } = validateSettings({ input: { rule } }, { input }, time);
  return errors.input ? { error: errors.input } : { value: settings.input };
}

/** The same code in any case and width, with padding around it. */
function createMessySpellings(code: string): fc.Arbitrary<string> {
  const padding = fc.string({ unit: fc.constantFrom(' ', '\n', '\u00A0', '\u3000', '\u200B') });
  const characters = [...code].map(character =>
    fc.constantFrom(
      character,
      character.toLowerCase(),
      String.fromCharCode(character.toLowerCase().charCodeAt(0) + FULL_WIDTH_OFFSET),
    ),
  );
  return fc.tuple(padding, ...characters, padding).map(parts => parts.join(''));
}

describe.each([
  ['symbolRule', symbolRule, /^\^?[A-Z0-9]{1,5}(\.[A-Z])?$/],
  ['currencyRule', currencyRule, /^[A-Z]{3}$/],
])('%s', (_name, rule, codePattern) => {
  it('recovers a code from any case, width and padding', () => {
    const spellings = fc
      .stringMatching(codePattern)
      .chain(code => fc.tuple(fc.constant(code), createMessySpellings(code)));
    fc.assert(
      fc.property(spellings, ([code, spelling]) => {
        expect(validateInput(rule, spelling)).toEqual({ value: code });
      }),
    );
  });
});

describe.each(Object.entries({ cityRule, currencyRule, labelRule, messageRule, symbolRule }))(
  '%s with arbitrary text',
  (_name, rule) => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[ $^.a-z]{0,9}$/));

    it('names the cause of every rejection', () => {
      fc.assert(fc.property(texts, text => validateInput(rule, text).error !== 'invalid'));
    });

    it('accepts its own result unchanged', () => {
      fc.assert(
        fc.property(texts, text => {
          const { value } = validateInput(rule, text);
          return value === undefined || validateInput(rule, value).value === value;
        }),
      );
    });
  },
);

describe('symbolRule', () => {
  it.each([
    ['$aapl', 'AAPL'],
    [' ＄ａａｐｌ ', 'AAPL'],
    ['brk.b', 'BRK.B'],
    ['brk–b', 'BRK-B'],
    ['^gspc', '^GSPC'],
    ['7203.t', '7203.T'],
    ['eurusd=x', 'EURUSD=X'],
  ])('reads "%s" as %s', (input, value) => {
    expect(validateInput(symbolRule, input)).toEqual({ value });
  });

  it.each([
    [' ', 'symbolRequired'],
    ['$', 'symbolRequired'],
    ['BRK B', 'symbolHasSpaces'],
    ['AAPL!', 'symbolFormat'],
    ['ААРL', 'symbolFormat'],
    ['BRK.', 'symbolFormat'],
    ['Microsoft', 'symbolTooLong'],
  ])('rejects "%s" with %s', (input, error) => {
    expect(validateInput(symbolRule, input)).toEqual({ error });
  });
});

describe('currencyRule', () => {
  it.each(['', '$', 'US', 'EURO', 'U5D'])('rejects "%s"', input => {
    expect(validateInput(currencyRule, input)).toEqual({ error: 'currencyFormat' });
  });
});

describe('cityRule', () => {
  it.each([
    ['  New   York ', 'New York'],
    ['Ｔｏｋｙｏ', 'Tokyo'],
    ['Zu\u0308rich', 'Zürich'],
    ['東京', '東京'],
  ])('reads "%s" as %s', (input, value) => {
    expect(validateInput(cityRule, input)).toEqual({ value });
  });

  it('rejects a city of only invisible characters', () => {
    expect(validateInput(cityRule, ' \u200B')).toEqual({ error: 'cityRequired' });
  });
});

describe('messageRule', () => {
  it('joins pasted lines into one', () => {
    expect(validateInput(messageRule, 'On a call\r\nuntil 3')).toEqual({
      value: 'On a call until 3',
    });
  });

  it('counts an emoji sequence as one of its 200 characters', () => {
    const value = FAMILY_EMOJI.repeat(200);
    expect(validateInput(messageRule, value)).toEqual({ value });
  });

  it('rejects 201 characters', () => {
    expect(validateInput(messageRule, 'a'.repeat(201))).toEqual({ error: 'textTooLong' });
  });
});

describe('marqueeSpeedRule', () => {
  it.each([0, 11, 2.5])('rejects %d', speed => {
    expect(validateInput(marqueeSpeedRule, speed)).toEqual({ error: 'invalid' });
  });
});

describe('futureInstantRule', () => {
  it('rejects the current instant', () => {
    expect(validateInput(futureInstantRule, '2027-01-11T09:41:00Z')).toEqual({
      error: 'targetInPast',
    });
  });

  it.each(['2027-01-11T09:42:00Z', '2027-01-11T09:42:00+00:00'])('gives %s one spelling', input => {
    expect(validateInput(futureInstantRule, input)).toEqual({
      value: '2027-01-11T09:42:00.000Z',
    });
  });
});

describe('pastDateRule', () => {
  it('accepts today at UTC+13 while it is still yesterday in UTC', () => {
    setTimeZone('Pacific/Auckland');
    const time = Date.parse('2027-01-12T08:00:00+13:00');
    expect(validateInput(pastDateRule, '2027-01-12', time)).toEqual({ value: '2027-01-12' });
  });

  it('rejects tomorrow at UTC-8 while it is already that date in UTC', () => {
    setTimeZone('America/Los_Angeles');
    const time = Date.parse('2027-01-11T20:00:00-08:00');
    expect(validateInput(pastDateRule, '2027-01-12', time)).toEqual({ error: 'startInFuture' });
  });

  it('rejects a date that does not exist', () => {
    expect(validateInput(pastDateRule, '2026-02-30')).toEqual({ error: 'invalid' });
  });
});
