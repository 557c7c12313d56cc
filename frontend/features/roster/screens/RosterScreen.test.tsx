import { screen } from '@testing-library/react-native';

import { createIndividual } from '../../../test/breedingFixtures';
import { renderApp } from '../../../test/renderApp';
import { saveIndividual, useRosterStore } from '../rosterStore';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function openNewIndividualForm(creatureId: string) {
  const { user } = await renderApp(`creatures/${creatureId}`);
  await user.press(getButton('Add to roster'));
  return user;
}

async function openEditForm(fields = {}) {
  saveIndividual({ ...createIndividual('Anubis', 'male'), ...fields });
  const { user } = await renderApp('roster');
  await user.press(getButton('Edit: Anubis'));
  return user;
}

it('adds an individual from Creature detail', async () => {
  const user = await openNewIndividualForm('SheepBall');

  await user.press(screen.getByRole('tab', { name: 'Female' }));
  await user.press(getButton('Passives'));
  await user.paste(screen.getByLabelText('Search passives'), 'legend');
  await user.press(screen.getByRole('checkbox', { name: 'Legend' }));
  await user.press(getButton('Done'));
  await user.press(getButton('Save'));

  expect(useRosterStore.getState().individuals).toMatchObject([
    { creatureId: 'SheepBall', gender: 'female', passiveIds: ['Legend'] },
  ]);
});

it('clears the passive search once its only match is selected', async () => {
  const user = await openNewIndividualForm('SheepBall');
  await user.press(getButton('Passives'));
  await user.paste(screen.getByLabelText('Search passives'), 'legend');

  await user.press(screen.getByRole('checkbox', { name: 'Legend' }));

  expect(screen.getByLabelText('Search passives')).toHaveDisplayValue('');
});

it('opens on the species of the Creature detail that links to it', async () => {
  saveIndividual(createIndividual('Anubis', 'male'));
  const { user } = await renderApp('creatures/Anubis');

  await user.press(getButton('1 creature'));

  expect(screen.getByLabelText('Creature or passive')).toHaveDisplayValue('Anubis');
});

it('adds a boss form as its species', async () => {
  const user = await openNewIndividualForm('Boss_Anubis');

  await user.press(getButton('Save'));

  expect(useRosterStore.getState().individuals).toMatchObject([{ creatureId: 'Anubis' }]);
});

it('keeps the form open for another individual', async () => {
  const user = await openNewIndividualForm('SheepBall');

  await user.press(getButton('Save and add another'));
  await user.press(getButton('Save'));

  expect(useRosterStore.getState().individuals).toHaveLength(2);
});

it('saves an entered IV', async () => {
  const user = await openEditForm();

  await user.paste(screen.getByLabelText('Attack'), '95');
  await user.press(getButton('Save'));

  expect(screen.getByText('Attack 95')).toBeOnTheScreen();
});

it('refuses an IV above 100', async () => {
  const user = await openEditForm();

  await user.paste(screen.getByLabelText('Attack'), '101');
  await user.press(getButton('Save'));

  expect(await screen.findByText('Enter 0–100')).toBeOnTheScreen();
  expect(useRosterStore.getState().individuals[0]?.ivs).toBeUndefined();
});

it('keeps the level and world of an imported individual that is edited', async () => {
  const user = await openEditForm({ level: 30, worldId: 'world-1' });

  await user.press(screen.getByRole('tab', { name: 'Female' }));
  await user.press(getButton('Save'));

  expect(useRosterStore.getState().individuals).toMatchObject([
    { gender: 'female', level: 30, worldId: 'world-1' },
  ]);
});

it('restores a deleted individual with Undo', async () => {
  const user = await openEditForm();
  await user.press(getButton('Delete'));
  await screen.findByText('Your roster is empty');

  await user.press(getButton('Undo'));

  expect(await screen.findByText('Anubis')).toBeOnTheScreen();
});
