import { runInThisContext } from 'node:vm';

/**
 * Jest gives each test file a copy of `process.env`, and `Date` follows only the real one, which
 * belongs to Node's main context.
 */
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = realEnvironment.TZ;

/** Changes the time zone of every `Date` to the IANA zone `timeZone` until the test ends. */
export function setTimeZone(timeZone: string): void {
  realEnvironment.TZ = timeZone;
  const actualTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const expectedTimeZone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  if (actualTimeZone !== expectedTimeZone) {
    throw new Error(`timeZone "${timeZone}" did not take effect; it is still "${actualTimeZone}".`);
  }
}

afterEach(() => {
  if (initialTimeZone === undefined) {
    delete realEnvironment.TZ;
  } else {
    realEnvironment.TZ = initialTimeZone;
  }
});
