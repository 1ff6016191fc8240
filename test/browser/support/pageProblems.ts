import type { Page } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** None of these comes from the app's code, and none is logged on a phone. */
const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs each failed attempt while a test has the relay stopped.
  /^WebSocket connection to 'ws:\/\/127\.0\.0\.1:\d+\/' failed/,
  // Every card of React Navigation's stack has this prop, which only react-native-web deprecates.
  /^props\.pointerEvents is deprecated/,
  // BottomSheetTextInput looks up its own handle with a helper that, in the browser, expects a
  // scroll view. A plain TextInput would not move the sheet above the phone's keyboard.
  /could not find scrollable ref/,
];

function isLocalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return ['data:', 'blob:'].includes(protocol) || LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Returns a list that grows with each console warning, page error and request beyond loopback. */
export function collectPageProblems(page: Page): string[] {
  const problems: string[] = [];

  function checkUrl(url: string): void {
    if (!isLocalUrl(url)) {
      problems.push(`request beyond loopback: ${url}`);
    }
  }

  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXPECTED_CONSOLE_MESSAGES.some(pattern => pattern.test(message.text()))) {
      problems.push(`console ${message.type()}: ${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', error => problems.push(`uncaught error: ${error.stack ?? error.message}`));
  page.on('request', request => checkUrl(request.url()));
  page.on('websocket', socket => checkUrl(socket.url()));
  return problems;
}
