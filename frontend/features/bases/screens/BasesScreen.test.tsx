import { screen } from '@testing-library/react-native';

import { createBasesState } from '../../../test/baseFixtures';
import { renderApp } from '../../../test/renderApp';
import type { Individual } from '../../roster/individual';
import { useRosterStore } from '../../roster/rosterStore';
import { useBasesStore } from '../basesStore';

it('creates the first world from the empty state', async () => {
  const { user } = await renderApp('bases');

  await user.press(screen.getByRole('button', { name: 'Create world' }));
  await user.paste(screen.getByLabelText('Name'), ' Isle ');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('radio', { name: 'Isle' })).toBeChecked();
});

it('refuses a blank name', async () => {
  const { user } = await renderApp('bases');

  await user.press(screen.getByRole('button', { name: 'Create world' }));
  await user.paste(screen.getByLabelText('Name'), '   ');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('proposes a base name that the world does not have', async () => {
  useBasesStore.setState(createBasesState({ Isle: { 'Base 2': {} } }));
  const { user } = await renderApp('bases');

  await user.press(screen.getByRole('button', { name: 'Add base' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Base 3');
});

describe('with two worlds', () => {
  beforeEach(() => {
    const manual: Individual = { id: 'manual', creatureId: 'Boar', gender: 'male', passiveIds: [] };
    useRosterStore.setState({ individuals: [manual, { ...manual, id: '2', worldId: 'Isle' }] });
    useBasesStore.setState(createBasesState({ Isle: { Farm: {}, Mine: {} }, Coop: { Dock: {} } }));
  });

  it('lists only the bases of the selected world', async () => {
    const { user } = await renderApp('bases');

    await user.press(screen.getByRole('radio', { name: 'Coop' }));

    expect(await screen.findByText('Dock')).toBeOnTheScreen();
    expect(screen.queryByText('Farm')).not.toBeOnTheScreen();
  });

  it('renames a world', async () => {
    const { user } = await renderApp('bases');

    await user.press(screen.getByRole('button', { name: 'Rename world' }));
    await user.paste(screen.getByLabelText('Name'), 'Solo');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('radio', { name: 'Solo' })).toBeChecked();
  });

  it('moves a base to the top', async () => {
    const { user } = await renderApp('bases');

    await user.press(screen.getByRole('button', { name: 'Reorder' }));
    await user.press(screen.getByRole('button', { name: 'Move up: Mine' }));

    expect(screen.getAllByText(/^(Farm|Mine)$/)[0]).toHaveTextContent('Mine');
  });

  it('says that deleting a world removes its imported individuals', async () => {
    const { user } = await renderApp('bases');

    await user.press(screen.getByRole('button', { name: 'Delete world' }));

    expect(
      screen.getByText(/the 1 creature imported from it leaves your roster/),
    ).toBeOnTheScreen();
  });

  it('keeps only manual individuals after a world is deleted', async () => {
    const { user } = await renderApp('bases');

    await user.press(screen.getByRole('button', { name: 'Delete world' }));
    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Deleted “Isle”')).toBeOnTheScreen();
    expect(useRosterStore.getState().individuals).toMatchObject([{ id: 'manual' }]);
  });
});
