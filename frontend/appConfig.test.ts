import { execFileSync } from 'node:child_process';

// Introspection runs every config plugin, so it includes the keys that a plugin adds or removes.
const introspectionOutput = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { ios, android } = JSON.parse(introspectionOutput)._internal.modResults;

it('allows plain HTTP on iOS, without a key that would cancel the exemption', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

it('explains local network access on iOS', () => {
  expect(ios.infoPlist.NSLocalNetworkUsageDescription).toContain('game server');
});

it('disables the iOS network inspector, which can leave a 401 unsettled', () => {
  expect(ios.podfileProperties.EX_DEV_CLIENT_NETWORK_INSPECTOR).toBe('false');
});

it('allows cleartext traffic in the main Android manifest', () => {
  const [application] = android.manifest.manifest.application;

  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});
