const { configure } = require('@testing-library/react-native/pure');
const fc = require('fast-check');
const { setUpTests } = require('react-native-reanimated');
const { format } = require('node:util');
const WebSocket = require('ws');

jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default;
});

global.WebSocket = WebSocket;

setUpTests();

// A passing `waitFor` or `findBy` returns at once, so only a failure waits this long. The default
// of 1 s is less than a slow machine needs to render an image.
configure({ asyncUtilTimeout: 30_000 });

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 240280) });

const IGNORED_MESSAGE_PATTERNS = [
  // Frames from the real socket update the stores whenever they arrive, not only inside `act`.
  /not wrapped in act\(/,
  // @react-navigation/stack 7 uses it for its transitions.
  /InteractionManager has been deprecated/,
  // The bottom sheet asks for a native handle, which the test renderer lacks.
  /Couldn't find the scrollable node handle id/,
];

const consoleMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!IGNORED_MESSAGE_PATTERNS.some(pattern => pattern.test(message))) {
    consoleMessages.push(message);
  }
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test logged errors or warnings:\n${messages.join('\n')}`);
  }
});
