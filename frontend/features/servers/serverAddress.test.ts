import fc from 'fast-check';

import { formatOrigin, isPublicCleartext, parseServerAddress } from './serverAddress';

describe('parseServerAddress', () => {
  it.each([
    ['192.168.1.20', { host: '192.168.1.20' }],
    ['  Pal.Example.COM \n', { host: 'pal.example.com' }],
    ['pal.example.com.', { host: 'pal.example.com' }],
    ['192.168. 1.20 : 9000', { host: '192.168.1.20', port: 9000 }],
    ['１９２．１６８．１．２０：９０００', { host: '192.168.1.20', port: 9000 }],
    ['game_pc:9000', { host: 'game_pc', port: 9000 }],
    ['fd00::20', { host: 'fd00::20' }],
    ['[fd00::20]', { host: 'fd00::20' }],
    ['[FD00::20]:9000', { host: 'fd00::20', port: 9000 }],
    ['http://pal.example.com', { host: 'pal.example.com', useTls: false }],
    ['http://[::1]:9000/v1/api/info?a=1', { host: '::1', port: 9000, useTls: false }],
    ['HTTPS://pal.example.com/', { host: 'pal.example.com', port: 443, useTls: true }],
    [
      'https://admin:secret@pal.example.com:8443',
      { host: 'pal.example.com', port: 8443, useTls: true },
    ],
  ])('parses %j', (text, expectedAddress) => {
    expect(parseServerAddress(text)).toEqual(expectedAddress);
  });

  it.each([
    '',
    'my server',
    '192.168.1',
    '192.168.1.256',
    '192.168.010.1',
    '8212',
    'pal..example.com',
    'pal.example.com:0',
    'pal.example.com:65536',
    'pal.example.com:port',
    'ftp://pal.example.com',
    'http://',
    'fe80::1%en0',
  ])('rejects %j', (text) => {
    expect(parseServerAddress(text)).toBeUndefined();
  });

  it('reads back every formatted origin', () => {
    const endpoints = fc.record({
      host: fc.oneof(fc.ipV4(), fc.ipV6(), fc.domain()),
      port: fc.integer({ min: 1, max: 65535 }),
      useTls: fc.boolean(),
    });

    fc.assert(
      fc.property(endpoints, (endpoint) => {
        expect(parseServerAddress(formatOrigin(endpoint))).toEqual(endpoint);
      }),
      { seed: 1 },
    );
  });
});

describe('isPublicCleartext', () => {
  it.each(['203.0.113.5', '172.32.0.1', '2001:db8::1', 'pal.example.com'])(
    'is true for %s',
    (host) => {
      expect(isPublicCleartext({ host, port: 8212, useTls: false })).toBe(true);
    },
  );

  it.each([
    '192.168.1.20',
    '10.0.0.2',
    '127.0.0.1',
    'fd00::20',
    '::ffff:10.0.0.2',
    'nas',
    'nas.local',
  ])('is false for %s', (host) => {
    expect(isPublicCleartext({ host, port: 8212, useTls: false })).toBe(false);
  });

  it('is false with TLS', () => {
    expect(isPublicCleartext({ host: 'pal.example.com', port: 443, useTls: true })).toBe(false);
  });
});
