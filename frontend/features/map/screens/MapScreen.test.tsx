import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { MARKER_TYPES } from '../../../constants/game';
import { renderMap } from '../../../test/renderMap';
import { setDone, useProgressStore } from '../../progress/progressStore';
import { updateMapFilter } from '../mapFilterStore';
import * as markerClusters from '../markerClusters';

const ANUBIS_ENCOUNTER_ID = 'field:81_1_grass_FBOSS_14';

function querySpawnAreas(timeOfDay: string) {
  return screen.queryAllByTestId(`spawn-area-${timeOfDay}`, { includeHiddenElements: true });
}

describe('popup', () => {
  it('gives the level and in-game coordinates of a boss', async () => {
    await renderMap(`?encounterId=${ANUBIS_ENCOUNTER_ID}`);

    expect(screen.getByText('Field boss · Lv. 55 · −134, −94')).toBeOnTheScreen();
  });

  it('marks a boss as beaten', async () => {
    const { user } = await renderMap(`?encounterId=${ANUBIS_ENCOUNTER_ID}`);

    await user.press(screen.getByRole('button', { name: 'Mark beaten' }));

    expect(useProgressStore.getState().boss[ANUBIS_ENCOUNTER_ID]?.done).toBe(true);
  });

  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      await renderMap(`?encounterId=${ANUBIS_ENCOUNTER_ID}`);

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByText('Mark beaten')).not.toBeOnTheScreen();
    });
  }

  it('lists the stock of a merchant with prices', async () => {
    await renderMap('?markerId=shop:Village_Shop_1:-399694_71535');

    expect(screen.getByRole('heading', { name: /^For sale/ })).toBeOnTheScreen();
    expect(await screen.findAllByText('Gold Coin · 500')).not.toHaveLength(0);
  });

  it('says when the stock of a merchant is unknown', async () => {
    await renderMap('?markerId=merchant:-408341_75076');

    expect(screen.getByText('What this merchant sells isn’t known yet.')).toBeOnTheScreen();
  });

  it('lists the creatures of a dungeon', async () => {
    const { user } = await renderMap('?creatureId=YakushimaMonster001');

    await user.press(screen.getByRole('button', { name: 'Dungeons · 1' }));

    expect(screen.getByRole('heading', { name: /^Creatures here/ })).toBeOnTheScreen();
    expect(await screen.findByText('Blue Slime')).toBeOnTheScreen();
  });
});

describe('creature', () => {
  it('shows its spawn area and level range', async () => {
    await renderMap('?creatureId=SheepBall');

    expect(querySpawnAreas('day')).not.toHaveLength(0);
    expect(screen.getByText('Lv. 1–5')).toBeOnTheScreen();
  });

  it('has no area by day if it appears only at night', async () => {
    const { user } = await renderMap('?creatureId=WizardOwl');

    await user.press(screen.getByRole('tab', { name: 'Day' }));

    expect([...querySpawnAreas('day'), ...querySpawnAreas('night')]).toHaveLength(0);
    expect(screen.getByText('Only at night')).toBeOnTheScreen();
  });

  it('opens on the night if its lowest-level spawns are nocturnal', async () => {
    await renderMap('?creatureId=HadesBird');

    expect(screen.getByRole('tab', { name: 'Night' })).toBeSelected();
  });

  it('names its sources if it has no overworld spawn', async () => {
    await renderMap('?creatureId=Bastet_Ice');

    expect(screen.getByText('Doesn’t roam this map')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Dungeons · 15' })).toBeOnTheScreen();
  });

  it('is reported if the pack does not have it', async () => {
    await renderMap('?creatureId=Removed');

    expect(screen.getByText('That isn’t on the map.')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  it('switches to the map that has the chosen resource', async () => {
    const { user } = await renderMap();
    await user.press(screen.getByRole('button', { name: 'Map filters' }));
    await user.paste(screen.getByRole('searchbox'), 'paloxite');

    await user.press(await screen.findByText('Paloxite'));

    expect(screen.getByRole('button', { name: 'World Tree' })).toBeOnTheScreen();
    expect(screen.getByText('80 locations')).toBeOnTheScreen();
  });

  it('hides beaten bosses', async () => {
    setDone('boss', ['tower:GrassBoss'], true);
    updateMapFilter({ markerTypes: ['tower'] });
    const { user } = await renderMap('?markerId=tower:GrassBoss');
    await user.press(screen.getByRole('button', { name: 'Close' }));
    const towerPin = screen.getByLabelText(/^Zoe & Grizzbolt/);
    await user.press(screen.getByRole('button', { name: 'Map filters' }));

    await user.press(screen.getByRole('checkbox', { name: /Hide beaten/ }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(towerPin).not.toBeOnTheScreen();
  });

  it('indexes the markers once for several changes in the sheet', async () => {
    const { user } = await renderMap();
    await user.press(screen.getByRole('button', { name: 'Map filters' }));
    const indexSpy = jest.spyOn(markerClusters, 'createClusterIndex');

    await user.press(screen.getByRole('checkbox', { name: /Merchants/ }));
    await user.press(screen.getByRole('checkbox', { name: /Dungeons/ }));
    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(indexSpy).toHaveBeenCalledTimes(1);
  });

  it('removes a marker type with its chip', async () => {
    const { user } = await renderMap();

    await user.press(screen.getByRole('button', { name: 'Towers' }));
    await user.press(screen.getByRole('button', { name: 'Field bosses' }));

    expect(screen.queryAllByTestId('map-pin')).toHaveLength(0);
  });

  it('mounts at most 150 markers with every type on', async () => {
    updateMapFilter({ markerTypes: [...MARKER_TYPES] });

    await renderMap('?markerId=tower:GrassBoss');

    expect(screen.getAllByTestId('map-pin').length).toBeLessThanOrEqual(150);
  });
});
