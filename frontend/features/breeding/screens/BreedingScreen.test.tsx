import { screen } from '@testing-library/react-native';

import { createIndividual } from '../../../test/breedingFixtures';
import { renderApp } from '../../../test/renderApp';
import { setCatchCount } from '../../progress/progressStore';
import { saveIndividual } from '../../roster/rosterStore';
import { updateGoal } from '../breedingStore';
import * as incrementalSearch from '../incrementalSearch';
import { useSavedChainStore } from '../savedChainStore';

const CHAIN_PATH = 'breeding?mode=chain&creatureId=LazyDragon_Electric';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

describe('the breeding tools', () => {
  it('are listed while no child is chosen', async () => {
    const { user } = await renderApp('breeding');

    await user.press(getButton(/^Breed now/));

    expect(screen.getByText('Nothing caught yet')).toBeOnTheScreen();
  });

  it('open from the header menu', async () => {
    const { user } = await renderApp('breeding?mode=child');

    await user.press(getButton('Breeding tools'));
    await user.press(getButton(/^Roster/));

    expect(screen.getByText('Your roster is empty')).toBeOnTheScreen();
  });
});

describe('Find parents', () => {
  it.each([
    ['JetDragon', 'Only from its own kind'],
    ['KingWhale', 'Can’t be bred'],
    ['Unknown', 'Who do you want to hatch?'],
  ])('explains the result for %s', async (creatureId, expectedTitle) => {
    await renderApp(`breeding?creatureId=${creatureId}`);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('filters the pairs by a parent', async () => {
    const { user } = await renderApp('breeding?creatureId=LazyDragon_Electric');

    await user.press(getButton('With parent'));
    await user.paste(screen.getByRole('searchbox'), 'sparkit');
    await user.press(getButton(/^No\. /));

    expect(screen.getByText('1 pair')).toBeOnTheScreen();
  });

  it('applies the preset of the Breed card again after the user changed the mode', async () => {
    const { user } = await renderApp('creatures/Boss_Anubis');
    await user.press(getButton('236 pairs'));
    await user.press(screen.getByRole('tab', { name: 'Find child' }));
    await user.press(screen.getByText('Index'));

    await user.press(getButton('236 pairs'));

    expect(getButton('Child · Anubis')).toBeOnTheScreen();
  });
});

describe('Find child', () => {
  it('shows both children where gender decides', async () => {
    const { user } = await renderApp('breeding?mode=child&creatureId=CatMage');

    await user.press(getButton(/^Second parent/));
    await user.paste(screen.getByRole('searchbox'), 'wixen');
    await user.press(screen.getByText('Wixen'));

    expect(screen.getByText('Wixen Noct')).toBeOnTheScreen();
    expect(screen.getByText('Katress Ignis')).toBeOnTheScreen();
  });
});

describe('Chain', () => {
  it('explains that nothing is caught', async () => {
    await renderApp(CHAIN_PATH);
    await screen.findByText('No single catch opens a chain.');

    expect(screen.getByText('Nothing caught yet')).toBeOnTheScreen();
  });

  it('names the catch that opens a chain', async () => {
    setCatchCount('LazyDragon', 1);

    await renderApp(CHAIN_PATH);

    expect(await screen.findByLabelText('Show on map: Sparkit')).toBeOnTheScreen();
  });

  it('links wild parents to the map when "Caught only" is off', async () => {
    const { user } = await renderApp(CHAIN_PATH);

    await user.press(screen.getByRole('checkbox', { name: 'Caught only' }));

    expect(getButton('Show on map: Relaxaurus')).toBeOnTheScreen();
  });

  it('saves a chain with a note', async () => {
    setCatchCount('LazyDragon', 1);
    setCatchCount('ElecCat', 1);
    const { user } = await renderApp(CHAIN_PATH);

    await user.press(getButton('Save chain'));
    await user.paste(screen.getByLabelText('Note'), 'For the generator');
    await user.press(getButton('Save'));

    expect(useSavedChainStore.getState().chains).toMatchObject([
      { note: 'For the generator', steps: [{ child: 'LazyDragon_Electric' }] },
    ]);
  });
});

describe('the planner', () => {
  beforeEach(() => {
    saveIndividual(createIndividual('LazyDragon', 'male', ['Legend']));
    saveIndividual(createIndividual('ElecCat', 'female', ['Rare']));
    updateGoal({ passiveIds: ['Legend', 'Rare'] });
  });

  it('shows the chance per egg of a step', async () => {
    await renderApp(CHAIN_PATH);

    expect(await screen.findByText('60%')).toBeOnTheScreen();
  });

  it('links to the roster that it plans from', async () => {
    const { user } = await renderApp(CHAIN_PATH);
    await screen.findByText('Best plan found');

    await user.press(getButton('Roster · 2'));

    expect(getButton('Edit: Sparkit')).toBeOnTheScreen();
  });

  it('narrows the passives to those in the roster', async () => {
    const { user } = await renderApp('breeding?mode=chain');
    await user.press(getButton('Passives'));

    await user.press(screen.getByRole('checkbox', { name: 'In your roster' }));

    expect(screen.getByRole('checkbox', { name: 'Lucky' })).toBeChecked();
    expect(screen.queryAllByRole('checkbox', { checked: false })).toHaveLength(0);
  });

  it('offers to plan without a passive that nobody carries', async () => {
    updateGoal({ passiveIds: ['Legend', 'MoveSpeed_up_3'] });
    const { user } = await renderApp(CHAIN_PATH);

    await user.press(await screen.findByText('Plan without them'));

    expect(await screen.findByText('Best plan found')).toBeOnTheScreen();
  });

  it('stops a running search on Cancel', async () => {
    const cancelSearch = jest.fn();
    jest.spyOn(incrementalSearch, 'runInSlices').mockReturnValueOnce(cancelSearch);
    const { user } = await renderApp(CHAIN_PATH);

    await user.press(getButton('Cancel'));

    expect(cancelSearch).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Search canceled.')).toBeOnTheScreen();
  });

  it('restarts a cancelled search', async () => {
    jest.spyOn(incrementalSearch, 'runInSlices').mockReturnValueOnce(jest.fn());
    const { user } = await renderApp(CHAIN_PATH);
    await user.press(getButton('Cancel'));

    await user.press(getButton('Try again'));

    expect(await screen.findByText('Best plan found')).toBeOnTheScreen();
  });
});
