import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { saveChain, useSavedChainStore } from '../savedChainStore';

function saveChainTo(targetId: string, parentB = 'ChickenPal') {
  const steps = [{ parentA: 'SheepBall', parentB, child: targetId }];
  saveChain({
    id: 'chain-1',
    kind: 'species',
    targetId,
    isCaughtOnly: false,
    steps,
    note: 'For tea',
  });
}

it('reopens a saved chain', async () => {
  saveChainTo('Ganesha');
  const { user } = await renderApp('chains');

  await user.press(screen.getByText('For tea'));

  expect(screen.getByRole('heading', { name: 'Step 1' })).toBeOnTheScreen();
});

it('edits the note', async () => {
  saveChainTo('Ganesha');
  const { user } = await renderApp('chains/chain-1');

  await user.press(screen.getByText('For tea'));
  await user.paste(screen.getByLabelText('Note'), 'For watering');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('For watering')).toBeOnTheScreen();
});

it('deletes a chain after confirmation', async () => {
  saveChainTo('Ganesha');
  const { user } = await renderApp('chains/chain-1');

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(useSavedChainStore.getState().chains).toEqual([]);
});

it('marks a chain whose step gives another child', async () => {
  saveChainTo('Anubis');

  await renderApp('chains');

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

it('plans a chain again whose parent was removed', async () => {
  saveChainTo('Anubis', 'Removed');
  const { user } = await renderApp('chains/chain-1');

  await user.press(screen.getByRole('button', { name: 'Plan again' }));

  expect(screen.getByRole('button', { name: 'Target · Anubis' })).toBeOnTheScreen();
  expect(screen.getByText('Shortest chain')).toBeOnTheScreen();
});

it('hides but keeps a chain whose target the pack lacks', async () => {
  saveChainTo('Removed');

  await renderApp('chains');

  expect(screen.getByText('No saved chains')).toBeOnTheScreen();
  expect(useSavedChainStore.getState().chains).toHaveLength(1);
});
