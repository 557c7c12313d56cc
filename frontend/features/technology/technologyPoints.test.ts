import { bundledPack } from '../../data/bundledPack';
import { getRecord } from '../../data/records';
import { findRemainingTechnologies, sumCosts } from './technologyPoints';

// Level 3 for 1 normal point, and level 19 for 2 ancient points.
const technologies = ['Arrow', 'BreedFarm'].map((id) => getRecord(bundledPack, 'technologies', id));

it.each([
  [2, { normal: 0, ancient: 0 }],
  [18, { normal: 1, ancient: 0 }],
  [19, { normal: 1, ancient: 2 }],
])('sums the points still needed at level %i', (playerLevel, expectedPoints) => {
  const remainingTechnologies = findRemainingTechnologies(technologies, {}, playerLevel);

  expect(sumCosts(remainingTechnologies)).toEqual(expectedPoints);
});

it('omits a technology that is unlocked', () => {
  const progressById = { Arrow: { done: true, updatedAt: 0 } };

  expect(findRemainingTechnologies(technologies, progressById, 19)).toMatchObject([
    { id: 'BreedFarm' },
  ]);
});
