import { parseArgs } from 'node:util';

/** The default of each port, by the environment variable that overrides it. */
const DEFAULT_PORTS = { RELAY_PORT: 8787, RCT_METRO_PORT: 8081, PREVIEW_PORT: 5173 };

export type Ports = typeof DEFAULT_PORTS;

export interface DevOptions {
  isLan: boolean;
  host: string;
  ports: Ports;
}

type Environment = Record<string, string | undefined>;

function parsePort(variableName: keyof Ports, environment: Environment): number {
  const value = environment[variableName];
  const port = value ? Number(value) : DEFAULT_PORTS[variableName];
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} is "${value}"; expected a port from 1 to 65535.`);
  }
  return port;
}

export function parseDevOptions(args: string[], environment: Environment): DevOptions {
  const { values } = parseArgs({ args, options: { lan: { type: 'boolean' } } });
  const isLan = values.lan === true;
  const ports: Ports = {
    RELAY_PORT: parsePort('RELAY_PORT', environment),
    RCT_METRO_PORT: parsePort('RCT_METRO_PORT', environment),
    PREVIEW_PORT: parsePort('PREVIEW_PORT', environment),
  };
  if (new Set(Object.values(ports)).size < Object.keys(ports).length) {
    throw new Error(`The ports must differ; received ${JSON.stringify(ports)}.`);
  }
  return { isLan, host: isLan ? '0.0.0.0' : '127.0.0.1', ports };
}
