/** The screen and LED colours of the decorative displays. */
export const illustrationColors = {
  free: { screen: '#14924A', leds: '#22C55E' },
  busy: { screen: '#D92D3A', leds: '#FF3B47' },
  clock: { screen: '#05070A', leds: '#4DA3FF' },
};
