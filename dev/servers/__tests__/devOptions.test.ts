import { parseDevOptions } from '../devOptions';

it('binds the default ports on loopback', () => {
  expect(parseDevOptions([], {})).toMatchObject({
    host: '127.0.0.1',
    ports: { RELAY_PORT: 8787, RCT_METRO_PORT: 8081, PREVIEW_PORT: 5173 },
  });
});

it('binds every interface with --lan', () => {
  expect(parseDevOptions(['--lan'], {}).host).toBe('0.0.0.0');
});

it('reads a port from the environment', () => {
  expect(parseDevOptions([], { RELAY_PORT: '9000' }).ports.RELAY_PORT).toBe(9000);
});

it.each(['abc', '0', '70000', '80.5'])('names the variable when its port is %s', value => {
  expect(() => parseDevOptions([], { PREVIEW_PORT: value })).toThrow(`PREVIEW_PORT is "${value}"`);
});

it('rejects one port for two servers', () => {
  expect(() => parseDevOptions([], { RELAY_PORT: '8081' })).toThrow('The ports must differ');
});
