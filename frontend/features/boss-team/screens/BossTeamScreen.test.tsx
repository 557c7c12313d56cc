import { screen } from '@testing-library/react-native';

import { createCatchProgress } from '../../../test/baseFixtures';
import { renderApp } from '../../../test/renderApp';
import { setCatchCount, useProgressStore } from '../../progress/progressStore';
import { saveTeam, useTeamsStore } from '../teamsStore';

const ENCOUNTER_ID = 'tower:GrassBoss';
const SCREEN_PATH = `bosses/${ENCOUNTER_ID}`;

it('shows the attack and defense matchups of a member', async () => {
  setCatchCount('Penguin', 1);
  saveTeam(ENCOUNTER_ID, ['Penguin']);

  await renderApp(SCREEN_PATH);

  expect(screen.getByText('Water ×0.66')).toBeOnTheScreen();
  expect(screen.getByText('Ice ×1')).toBeOnTheScreen();
  expect(screen.getByText('Electric ×1.5')).toBeOnTheScreen();
});

it('gives the reason for a suggested member', async () => {
  setCatchCount('Boar', 1);
  const { user } = await renderApp(SCREEN_PATH);

  await user.press(screen.getByRole('button', { name: 'Suggest team' }));

  expect(
    screen.getByText('Counters Grizzbolt: deals ×1.5 damage and takes ×0.66.'),
  ).toBeOnTheScreen();
});

it('lists a species that is suggested several times in one row', async () => {
  setCatchCount('Boar', 3);
  const { user } = await renderApp(SCREEN_PATH);

  await user.press(screen.getByRole('button', { name: 'Suggest team' }));

  expect(screen.getByText('Rushoar ×3')).toBeOnTheScreen();
});

it('restores the team that a suggestion replaced with Undo', async () => {
  setCatchCount('Boar', 5);
  setCatchCount('Penguin', 1);
  saveTeam(ENCOUNTER_ID, ['Penguin']);
  const { user } = await renderApp(SCREEN_PATH);
  await user.press(screen.getByRole('button', { name: 'Suggest team' }));
  await user.press(screen.getByRole('button', { name: 'Use this team' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(useTeamsStore.getState().teams).toMatchObject([{ creatureIds: ['Penguin'] }]);
});

describe('adding a member', () => {
  async function addPenguin(initialCreatureIds: string[]) {
    useProgressStore.setState(createCatchProgress({ Boar: 4, Penguin: 1, Removed: 1 }));
    saveTeam(ENCOUNTER_ID, initialCreatureIds);
    const { user } = await renderApp(SCREEN_PATH);
    await user.press(screen.getByRole('button', { name: 'Add creature' }));
    await user.press(await screen.findByText('Pengullet'));
  }

  it('keeps the picker open while a slot is free', async () => {
    await addPenguin([]);

    expect(screen.getByRole('heading', { name: 'Add creature' })).toBeOnTheScreen();
  });

  it('closes the picker when the team is full', async () => {
    await addPenguin(['Boar', 'Boar', 'Boar', 'Boar']);

    expect(screen.queryByRole('heading', { name: 'Add creature' })).not.toBeOnTheScreen();
  });

  it('uses the slot of a member that the pack lacks when no other is free', async () => {
    await addPenguin(['Removed', 'Boar', 'Boar', 'Boar', 'Boar']);

    expect(useTeamsStore.getState().teams).toMatchObject([
      { creatureIds: ['Boar', 'Boar', 'Boar', 'Boar', 'Penguin'] },
    ]);
  });

  it('keeps a member that the pack lacks while another slot is free', async () => {
    await addPenguin(['Removed']);

    expect(useTeamsStore.getState().teams).toMatchObject([{ creatureIds: ['Removed', 'Penguin'] }]);
  });
});

it('refuses a member past the catch count', async () => {
  setCatchCount('Boar', 1);
  saveTeam(ENCOUNTER_ID, ['Boar']);
  const { user } = await renderApp(SCREEN_PATH);

  await user.press(screen.getByRole('button', { name: 'Add creature' }));
  await user.press(await screen.findByText('0 of 1 free'));

  expect(screen.getByText(/caught 1 Rushoar, and it’s already on this team/)).toBeOnTheScreen();
});

it('keeps a member that the pack lacks when another is removed', async () => {
  setCatchCount('Boar', 1);
  setCatchCount('Removed', 1);
  saveTeam(ENCOUNTER_ID, ['Removed', 'Boar']);
  const { user } = await renderApp(SCREEN_PATH);

  await user.press(screen.getByRole('button', { name: 'Remove: Rushoar' }));

  expect(useTeamsStore.getState().teams).toMatchObject([{ creatureIds: ['Removed'] }]);
});

it('rates the team against the selected boss of a fight with several', async () => {
  setCatchCount('SheepBall', 1);
  saveTeam('field:81_2_dessert_FBOSS_2', ['SheepBall']);
  const { user } = await renderApp('bosses/field:81_2_dessert_FBOSS_2');

  await user.press(screen.getByRole('radio', { name: 'Necromus' }));

  expect(screen.getByText('Risky team')).toBeOnTheScreen();
});

it('explains an empty picker', async () => {
  const { user } = await renderApp(SCREEN_PATH);

  await user.press(screen.getByRole('button', { name: 'Add creature' }));

  expect(screen.getByText('Nothing caught yet')).toBeOnTheScreen();
});

it('marks the encounter beaten', async () => {
  const { user } = await renderApp(SCREEN_PATH);

  await user.press(screen.getByRole('checkbox', { name: 'Beaten: Zoe & Grizzbolt' }));

  expect(useProgressStore.getState().boss[ENCOUNTER_ID]?.done).toBe(true);
});

it('shows the not-found state for an unknown encounter', async () => {
  await renderApp('bosses/unknown');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
