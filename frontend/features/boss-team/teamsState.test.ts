import { createCatchProgress } from '../../test/baseFixtures';
import { applyTeam, isValidTeam, limitTeamMembers } from './teamsState';

const TEAM = { id: '1', encounterId: 'tower:GrassBoss', creatureIds: ['Boar', 'Anubis', 'Boar'] };
const CATCH_RECORDS = createCatchProgress({ Boar: 2, Anubis: 9 }).creature;

it('accepts a species as often as it was caught', () => {
  expect(isValidTeam(['Boar', 'Boar'], CATCH_RECORDS)).toBe(true);
});

it('rejects more members of a species than its catch count', () => {
  expect(isValidTeam(['Boar', 'Boar', 'Boar'], CATCH_RECORDS)).toBe(false);
});

it('rejects a sixth member', () => {
  expect(isValidTeam(Array(6).fill('Anubis'), CATCH_RECORDS)).toBe(false);
});

it('keeps one team per encounter', () => {
  const { teams } = applyTeam({ teams: [TEAM] }, { ...TEAM, creatureIds: ['Anubis'] });

  expect(teams).toMatchObject([{ creatureIds: ['Anubis'] }]);
});

it('removes a team that has no members', () => {
  expect(applyTeam({ teams: [TEAM] }, { ...TEAM, creatureIds: [] }).teams).toEqual([]);
});

it('keeps the first members of a limited species', () => {
  const { state } = limitTeamMembers({ teams: [TEAM] }, 'Boar', 1);

  expect(state.teams).toMatchObject([{ creatureIds: ['Boar', 'Anubis'] }]);
});
