import { createIndividual, createRandomSource, generateRoster } from '../../test/breedingFixtures';
import { setCatchCount, useProgressStore } from '../progress/progressStore';
import { saveIndividual, useRosterStore } from './rosterStore';

const anubis = createIndividual('Anubis', 'male');

it('marks the species of a new individual caught', () => {
  saveIndividual(anubis);

  expect(useProgressStore.getState().creature.Anubis).toMatchObject({ done: true, count: 1 });
});

it('marks the corrected species of an edited individual caught', () => {
  saveIndividual(anubis);

  saveIndividual({ ...anubis, creatureId: 'SheepBall' });

  expect(useProgressStore.getState().creature.SheepBall?.done).toBe(true);
});

it('keeps an existing catch count', () => {
  setCatchCount('Anubis', 7);

  saveIndividual(anubis);

  expect(useProgressStore.getState().creature.Anubis?.count).toBe(7);
});

it('replaces the individual that has the same id', () => {
  saveIndividual(anubis);

  saveIndividual({ ...anubis, gender: 'female' });

  expect(useRosterStore.getState().individuals).toMatchObject([{ gender: 'female' }]);
});

it('refuses an individual beyond the limit of 5,000', () => {
  useRosterStore.setState({ individuals: generateRoster(createRandomSource(1), 5000) });

  expect(saveIndividual(anubis)).toBe(false);
  expect(useRosterStore.getState().individuals).toHaveLength(5000);
});
