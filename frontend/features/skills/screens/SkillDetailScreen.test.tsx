import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it('lists the creatures of an active skill with their learn levels', async () => {
  await renderApp('skills/FireBall');

  expect(await screen.findByRole('button', { name: /Gobfin Ignis/ })).toHaveTextContent(/Lv\. 40/);
});

it('links to the fruit that teaches an active skill', async () => {
  await renderApp('skills/FireBall');

  expect(screen.getByRole('button', { name: /Fire Skill Fruit: Fire Ball/ })).toBeOnTheScreen();
});

it('links to the implant that grants a passive', async () => {
  await renderApp('skills/Noukin');

  expect(screen.getByRole('button', { name: /Implant: Musclehead/ })).toBeOnTheScreen();
});

it('links to the gear that a partner skill needs', async () => {
  await renderApp('skills/PARTNERSKILL_ThunderBird');

  expect(screen.getByRole('button', { name: /Beakon Saddle/ })).toBeOnTheScreen();
});

it('shows the values of the chosen partner skill level', async () => {
  const { user } = await renderApp('skills/PARTNERSKILL_PinkCat');

  await user.press(screen.getByRole('tab', { name: 'Lv. 5' }));

  expect(screen.getByText('+200')).toBeOnTheScreen();
});

it('offers no levels for a partner skill whose figures are constant', async () => {
  await renderApp('skills/PARTNERSKILL_LongCat');

  expect(screen.getByText('Low gravity')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Lv. 5' })).not.toBeOnTheScreen();
});

it('opens the active skill that a partner skill uses', async () => {
  const { user } = await renderApp('skills/PARTNERSKILL_SharkKid');

  await user.press(screen.getByRole('button', { name: 'Aqua Gun' }));

  expect(await screen.findByRole('heading', { name: 'Aqua Gun' })).toBeOnTheScreen();
});

it('says so when no species has a passive innately', async () => {
  await renderApp('skills/Noukin');

  expect(screen.getByText('No species is always born with this passive.')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown id', async () => {
  await renderApp('skills/RemovedSkill');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
