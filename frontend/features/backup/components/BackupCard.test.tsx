import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakeFiles } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { EMPTY_PROGRESS } from '../../progress/progress';
import { setCatchCount, useProgressStore } from '../../progress/progressStore';

const FILE_PROGRESS = {
  ...EMPTY_PROGRESS,
  creature: { Anubis: { done: true, count: 2, updatedAt: 1 } },
};
const FILE_TEXT = JSON.stringify({
  format: 'hatchlore-progress',
  version: 1,
  stores: { progress: { version: 1, state: FILE_PROGRESS } },
});

async function pickFile(file: { text: string; byteCount?: number }) {
  const { user } = await renderApp('settings', { files: createFakeFiles(file) });
  await user.press(screen.getByRole('button', { name: 'Import' }));
  return user;
}

it('shares the progress as a JSON file', async () => {
  setCatchCount('Anubis', 2);
  const files = createFakeFiles();
  const { user } = await renderApp('settings', { files });

  await user.press(screen.getByRole('button', { name: 'Export' }));

  expect(files.shareJsonFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.json$/),
    expect.stringContaining('"Anubis"'),
  );
});

it('changes nothing until the preview is confirmed', async () => {
  await pickFile({ text: FILE_TEXT });

  expect(await screen.findByRole('heading', { name: 'Import progress' })).toBeOnTheScreen();
  expect(useProgressStore.getState()).toEqual(EMPTY_PROGRESS);
});

it('applies the file on confirmation', async () => {
  const user = await pickFile({ text: FILE_TEXT });

  await user.press(await screen.findByRole('button', { name: 'Replace my progress' }));

  expect(await screen.findByText('Progress imported')).toBeOnTheScreen();
  expect(useProgressStore.getState()).toEqual(FILE_PROGRESS);
});

it('reports a failed write and keeps the old progress', async () => {
  const user = await pickFile({ text: FILE_TEXT });
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await user.press(await screen.findByRole('button', { name: 'Replace my progress' }));

  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(useProgressStore.getState()).toEqual(EMPTY_PROGRESS);
});

it('refuses a file over 20 MB', async () => {
  await pickFile({ text: FILE_TEXT, byteCount: 20 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});
