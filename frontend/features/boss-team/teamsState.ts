import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { countOccurrences } from '../../utils/counts';
import type { CatchRecords } from '../progress/progress';

export const MAX_TEAM_SIZE = 5;

const teamSchema = z.object({
  id: z.string(),
  encounterId: z.string(),
  /** Species ids. One id can repeat up to its catch count. */
  creatureIds: z.array(z.string()).max(MAX_TEAM_SIZE),
});

export type Team = z.infer<typeof teamSchema>;

function hasUniqueEncounters(teams: readonly Team[]): boolean {
  return uniqBy(teams, ({ encounterId }) => encounterId).length === teams.length;
}

export const teamsStateSchema = z.object({
  teams: z.array(teamSchema).refine(hasUniqueEncounters, 'encounterId must be unique'),
});

export type TeamsState = z.infer<typeof teamsStateSchema>;

export const EMPTY_TEAMS_STATE: TeamsState = { teams: [] };

export function findTeam({ teams }: TeamsState, encounterId: string): Team | undefined {
  return teams.find((team) => team.encounterId === encounterId);
}

/** Each team is checked alone: one creature can join several teams and also work at a base. */
export function isValidTeam(creatureIds: readonly string[], catchRecords: CatchRecords): boolean {
  const memberCounts = [...countOccurrences(creatureIds)];
  return (
    creatureIds.length <= MAX_TEAM_SIZE &&
    memberCounts.every(([id, memberCount]) => memberCount <= (catchRecords[id]?.count ?? 0))
  );
}

/** Replaces the team of the same encounter. A team without members is removed. */
export function applyTeam({ teams }: TeamsState, team: Team): TeamsState {
  const otherTeams = teams.filter(({ encounterId }) => encounterId !== team.encounterId);
  return { teams: team.creatureIds.length > 0 ? [...otherTeams, team] : otherTeams };
}

function limitOccurrences(ids: readonly string[], limitedId: string, maxCount: number): string[] {
  let occurrenceCount = 0;
  return ids.filter((id) => {
    if (id !== limitedId) {
      return true;
    }
    occurrenceCount += 1;
    return occurrenceCount <= maxCount;
  });
}

/** Keeps the first `maxCount` members of a species in each team. */
export function limitTeamMembers(
  state: TeamsState,
  creatureId: string,
  maxCount: number,
): { state: TeamsState; changedTeams: Team[] } {
  const changedTeams = state.teams.flatMap((team) => {
    const creatureIds = limitOccurrences(team.creatureIds, creatureId, maxCount);
    return creatureIds.length < team.creatureIds.length ? [{ ...team, creatureIds }] : [];
  });
  return { state: changedTeams.reduce(applyTeam, state), changedTeams };
}
