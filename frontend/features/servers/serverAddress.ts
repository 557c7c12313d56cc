import ipaddr from 'ipaddr.js';

import { parseInteger } from './parseInteger';

export const DEFAULT_PORT = 8212;
export const MAX_PORT = 65535;
const HTTPS_PORT = 443;
const MAX_ADDRESS_LENGTH = 2000;

/** Captures the scheme and the host with its port. Credentials and a path are dropped. */
const URL_PATTERN = /^(?:(https?):\/\/)?(?:[^/?#]*@)?([^/?#]+)/;
const HOST_AND_PORT_PATTERN = /^(?:\[(.+)\]|([^:]+?)\.?)(?::(\d+))?$/;
const HOSTNAME_LABEL_PATTERN = /^[a-z0-9_-]{1,63}$/;
/** URL parsers read a host with such a last label as an IPv4 address. */
const NUMERIC_HOST_PATTERN = /(^|\.)(\d+|0x[0-9a-f]*)$/;
const SPACES_AROUND_SEPARATOR = /\s*([.:/])\s*/g;

const LOCAL_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];
const LOCAL_DOMAIN_SUFFIXES = ['.local', '.localhost', '.lan', '.internal', '.home.arpa'];

/** An IPv6 `host` has no brackets. */
export type Endpoint = { host: string; port: number; useTls: boolean };

/** `port` and `useTls` are undefined where the text did not specify them. */
export type ParsedAddress = { host: string; port?: number; useTls?: boolean };

export function parsePort(text: string): number | undefined {
  return parseInteger(text, 1, MAX_PORT);
}

export function isValidHost(host: string): boolean {
  if (host.includes(':')) {
    // A URL cannot carry an IPv6 zone index.
    return ipaddr.IPv6.isValid(host) && !host.includes('%');
  }
  if (NUMERIC_HOST_PATTERN.test(host)) {
    return ipaddr.IPv4.isValidFourPartDecimal(host);
  }
  return host.split('.').every((label) => HOSTNAME_LABEL_PATTERN.test(label));
}

function parseHostAndPort(text: string): ParsedAddress | undefined {
  if (isValidHost(text)) {
    return { host: text };
  }
  const [, bracketedHost, plainHost, portText] = HOST_AND_PORT_PATTERN.exec(text) ?? [];
  const host = bracketedHost ?? plainHost;
  if (host === undefined || !isValidHost(host)) {
    return undefined;
  }
  if (portText === undefined) {
    return { host };
  }
  const port = parsePort(portText);
  return port === undefined ? undefined : { host, port };
}

/** Parses a host name, an IP address, `host:port` or a URL. Returns undefined for anything else. */
export function parseServerAddress(text: string): ParsedAddress | undefined {
  if (text.length > MAX_ADDRESS_LENGTH) {
    return undefined;
  }
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(SPACES_AROUND_SEPARATOR, '$1');
  const [, scheme, hostAndPort = ''] = URL_PATTERN.exec(normalizedText) ?? [];
  const address = parseHostAndPort(hostAndPort);
  if (address === undefined || scheme === undefined) {
    return address;
  }
  // An https URL names a reverse proxy. An http URL implies no port, as the game never uses 80.
  return scheme === 'https'
    ? { port: HTTPS_PORT, ...address, useTls: true }
    : { ...address, useTls: false };
}

export function formatAddress({ host, port }: Endpoint): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function formatOrigin(endpoint: Endpoint): string {
  return `${endpoint.useTls ? 'https' : 'http'}://${formatAddress(endpoint)}`;
}

export function isLocalHost(host: string): boolean {
  if (ipaddr.isValid(host)) {
    return LOCAL_IP_RANGES.includes(ipaddr.process(host).range());
  }
  return !host.includes('.') || LOCAL_DOMAIN_SUFFIXES.some((suffix) => host.endsWith(suffix));
}

/** Whether requests to `endpoint` leave the local network without encryption. */
export function isPublicCleartext({ host, useTls }: Endpoint): boolean {
  return !useTls && !isLocalHost(host);
}
