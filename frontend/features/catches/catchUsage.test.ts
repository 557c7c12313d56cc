import { createBasesState, createCatchProgress } from '../../test/baseFixtures';
import { EMPTY_BASES_STATE } from '../bases/basesState';
import { EMPTY_TEAMS_STATE } from '../boss-team/teamsState';
import { EMPTY_PROGRESS } from '../progress/progress';
import { raiseCatchCountsToUsage } from './catchUsage';

const BASES_STATE = createBasesState({
  Isle: { Farm: { Boar: 1 }, Mine: { Boar: 2 } },
  Server: { Dock: { Boar: 2 } },
});

it('raises a count to the highest total of one world', () => {
  const progress = raiseCatchCountsToUsage(EMPTY_PROGRESS, BASES_STATE, EMPTY_TEAMS_STATE);

  expect(progress.creature).toMatchObject({ Boar: { done: true, count: 3 } });
});

it('raises a count to the highest total of one team', () => {
  const teams = [
    { id: '1', encounterId: 'A', creatureIds: ['Boar', 'Boar'] },
    { id: '2', encounterId: 'B', creatureIds: ['Boar'] },
  ];

  const progress = raiseCatchCountsToUsage(EMPTY_PROGRESS, EMPTY_BASES_STATE, { teams });

  expect(progress.creature).toMatchObject({ Boar: { done: true, count: 2 } });
});

it('keeps a count that already covers the usage', () => {
  const progress = createCatchProgress({ Boar: 7 });

  expect(raiseCatchCountsToUsage(progress, BASES_STATE, EMPTY_TEAMS_STATE)).toEqual(progress);
});
