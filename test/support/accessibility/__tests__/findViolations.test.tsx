import { render } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';

import { findViolations } from '../findViolations';

it.each([
  ['button "" has no label', <Pressable role="button" />],
  ['none "Save" has no control role', <Pressable aria-label="Save" />],
  ['slider "Hue" has no control role', <Pressable role="slider" aria-label="Hue" />],
  ['switch "Sound" has no checked state', <Pressable role="switch" aria-label="Sound" />],
  [
    'button "Save" is inside an accessible view, where VoiceOver cannot reach it',
    <View accessible>
      <Pressable role="button" aria-label="Save" />
    </View>,
  ],
  ['text "Hello" does not scale', <Text allowFontScaling={false}>Hello</Text>],
  ['text "Hello" scales only to 1.5', <Text maxFontSizeMultiplier={1.5}>Hello</Text>],
])('reports: %s', (expectedViolation, element) => {
  render(element);

  expect(findViolations()).toEqual([expectedViolation]);
});
