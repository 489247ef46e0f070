import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

export const isLoopback = (host) => ['localhost', '::1'].includes(host) || host.startsWith('127.');

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

/** Where other people reach a server that listens on `host` and `port`. */
export function reachableUrl(host, port) {
  const name = EVERY_INTERFACE.includes(host) ? networkAddress() : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}
