import { act, screen } from '@testing-library/react-native';

import { bundledPack } from '../data/bundledPack';
import type { PackSource } from '../data/packSource';
import { useActivePackStore } from '../features/data-update/activePackStore';
import { renderApp } from '../test/renderApp';

const CRASH_TITLE = 'Something went wrong';

/** Opens the Index with a pack whose creature table throws until `repairPack` is called. */
async function renderCrashedIndex() {
  let isBroken = true;
  const pack: PackSource = {
    ...bundledPack,
    getTable: (name) => {
      if (isBroken && name === 'creatures') {
        throw new Error('table is unreadable');
      }
      return bundledPack.getTable(name);
    },
  };
  useActivePackStore.setState({ pack });
  const { user } = await renderApp();
  await screen.findByText(CRASH_TITLE);

  function repairPack() {
    isBroken = false;
  }
  return { user, repairPack };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('keeps the other tabs usable when a screen crashes', async () => {
  const { user, repairPack } = await renderCrashedIndex();
  repairPack();

  await user.press(screen.getByText('Tracker'));

  expect(await screen.findByText('Mark creatures as caught to begin')).toBeOnTheScreen();
});

it('renders the screen again on "Try again"', async () => {
  const { user, repairPack } = await renderCrashedIndex();
  repairPack();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Lamball')).toBeOnTheScreen();
});

it('renders the screen again when another pack becomes active', async () => {
  await renderCrashedIndex();

  await act(async () => useActivePackStore.setState({ pack: bundledPack }));

  expect(await screen.findByText('Lamball')).toBeOnTheScreen();
});
