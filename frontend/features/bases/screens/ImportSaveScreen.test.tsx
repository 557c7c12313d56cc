import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import sampleSummary from '../../../../docs/sample-save-summary.json';
import { createBasesState } from '../../../test/baseFixtures';
import { createFakeFiles } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { EMPTY_PROGRESS } from '../../progress/progress';
import { useProgressStore } from '../../progress/progressStore';
import { useRosterStore } from '../../roster/rosterStore';
import { useBasesStore } from '../basesStore';

const SAMPLE_FILE = { text: JSON.stringify(sampleSummary) };

async function chooseFile(file: Parameters<typeof createFakeFiles>[0]) {
  const { user } = await renderApp('import-save', { files: createFakeFiles(file) });
  await user.press(screen.getByRole('button', { name: 'Choose file' }));
  return user;
}

it('previews every change that the sample summary makes', async () => {
  await chooseFile(SAMPLE_FILE);

  expect(await screen.findByText('8 catch counts raised')).toBeOnTheScreen();
  expect(screen.getByText('3 creatures for your roster')).toBeOnTheScreen();
  expect(screen.getByText('1 more boss beaten')).toBeOnTheScreen();
  expect(screen.getByText('2 more technologies unlocked')).toBeOnTheScreen();
  expect(screen.getByText('1 unknown entry skipped')).toBeOnTheScreen();
});

it('says that an existing world has its bases replaced', async () => {
  useBasesStore.setState(createBasesState({ 'Sunny Isles': { Old: {} } }));

  await chooseFile(SAMPLE_FILE);

  expect(await screen.findByText(/replaces the bases .* Sunny Isles/)).toBeOnTheScreen();
});

it('fills bases, roster and tracker on confirmation', async () => {
  const user = await chooseFile(SAMPLE_FILE);

  await user.press(await screen.findByRole('button', { name: 'Confirm import' }));

  expect(await screen.findByText('2 bases')).toBeOnTheScreen();
  expect(useRosterStore.getState().individuals).toHaveLength(3);
  expect(useProgressStore.getState().boss).toMatchObject({ 'tower:GrassBoss': { done: true } });
});

it('returns to the roster when the import started there', async () => {
  const { user } = await renderApp('roster', { files: createFakeFiles(SAMPLE_FILE) });
  await user.press(screen.getByRole('button', { name: 'Import save' }));
  await user.press(screen.getByRole('button', { name: 'Choose file' }));

  await user.press(await screen.findByRole('button', { name: 'Confirm import' }));

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  expect(screen.queryByText('2 bases')).not.toBeOnTheScreen();
});

it('changes nothing when the preview is cancelled', async () => {
  const user = await chooseFile(SAMPLE_FILE);

  await user.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(useBasesStore.getState().worlds).toEqual([]);
  expect(useProgressStore.getState()).toEqual(EMPTY_PROGRESS);
});

it('changes nothing when the write fails', async () => {
  const user = await chooseFile(SAMPLE_FILE);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await user.press(await screen.findByRole('button', { name: 'Confirm import' }));

  expect(await screen.findByText(/Couldn’t save the import/)).toBeOnTheScreen();
  expect(useBasesStore.getState().worlds).toEqual([]);
});

it('refuses a roster past the limit and names the limit', async () => {
  const individuals = Array(5001).fill({ creatureId: 'Boar', gender: 'male' });
  const summary = { worlds: [{ name: 'Isle', bases: [], individuals }] };

  await chooseFile({ text: JSON.stringify(summary) });

  expect(await screen.findByText(/The limit is 5,000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeDisabled();
});

it.each([
  ['a raw save of any size', { name: 'Level.SAV', text: '', byteCount: 3e7 }, /Convert it first/],
  ['a file over 20 MB', { ...SAMPLE_FILE, byteCount: 3e7 }, /larger than 20 MB/],
  ['a summary without worlds', { text: '{"worlds":[]}' }, /lists no worlds/],
  ['a missing field', { text: '{"worlds":[{"name":"Isle"}]}' }, /worlds\[0\]\.bases/],
])('rejects %s and gives the cause', async (_description, file, expectedCause) => {
  await chooseFile(file);

  expect(await screen.findByText('File not recognised')).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

it('announces a rejected file to screen readers', async () => {
  await chooseFile({ text: '{' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'File not recognised',
  );
});
