import Constants from 'expo-constants';

import type { Services } from '../../services/services';
import { createFakeBackend } from '../../test/fakeBackend';
import { createFakePackStorage } from '../../test/fakePackStorage';
import { createFakeNetwork, createFakeServices } from '../../test/fakeServices';
import { createArchive, createRelease } from '../../test/packArchives';
import { offerRelease, updateOnWifi, usePackUpdateStore } from './packUpdateStore';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const unsupportedArchive = createArchive({ 'manifest.json': { schemaVersion: 99 } });
const unsupportedRelease = createRelease(unsupportedArchive);

function createWifiServices() {
  const downloadArchive = jest.fn(async () => unsupportedArchive);
  const services = createFakeServices({
    backend: createFakeBackend({ getLatestPack: async () => unsupportedRelease }),
    network: createFakeNetwork({ isConnected: true, isWifi: true }),
    packStorage: { ...createFakePackStorage(), downloadArchive },
  });
  return { services, downloadArchive };
}

function resetUpdateState() {
  usePackUpdateStore.setState(usePackUpdateStore.getInitialState(), true);
}

async function runLaunchUpdate(services: Services, appVersion = '1.0.0') {
  jest.replaceProperty(Constants, 'expoConfig', { name: '', slug: '', version: appVersion });
  resetUpdateState();
  await updateOnWifi(services);
}

describe('a rejected pack', () => {
  it('is not downloaded at the next launch', async () => {
    const { services, downloadArchive } = createWifiServices();
    await runLaunchUpdate(services);

    await runLaunchUpdate(services);

    expect(downloadArchive).toHaveBeenCalledTimes(1);
  });

  it('is downloaded again after an app update', async () => {
    const { services, downloadArchive } = createWifiServices();
    await runLaunchUpdate(services, '1.0.0');

    await runLaunchUpdate(services, '1.1.0');

    expect(downloadArchive).toHaveBeenCalledTimes(2);
  });

  it('is not offered when the backend announces it after a relaunch', async () => {
    await runLaunchUpdate(createWifiServices().services);
    resetUpdateState();

    expect(offerRelease(unsupportedRelease)).toBe(false);
  });

  it('does not prevent the offer of a newer release', async () => {
    await runLaunchUpdate(createWifiServices().services);
    const newerRelease = { ...unsupportedRelease, version: '9.0.0.2', checksum: '0'.repeat(64) };

    expect(offerRelease(newerRelease)).toBe(true);
  });
});

describe('a launch download that was interrupted', () => {
  it('is repeated at the next launch', async () => {
    const { services, downloadArchive } = createWifiServices();
    downloadArchive.mockRejectedValue(new Error('connection reset'));
    await runLaunchUpdate(services);

    await runLaunchUpdate(services);

    expect(downloadArchive).toHaveBeenCalledTimes(2);
  });

  it('leaves the release available instead of reporting a failure', async () => {
    const { services, downloadArchive } = createWifiServices();
    downloadArchive.mockRejectedValue(new Error('connection reset'));

    await runLaunchUpdate(services);

    expect(usePackUpdateStore.getState().step).toBe('available');
  });
});
