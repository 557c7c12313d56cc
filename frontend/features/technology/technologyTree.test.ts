import { createGameTexts } from '../../data/gameTexts';
import type { Technology } from '../../data/schema/technology';
import { createPack } from '../../test/packFixtures';
import {
  buildTreeRows,
  EMPTY_TREE_SEARCH,
  findLevelRowIndices,
  type TreeSearch,
} from './technologyTree';

function createTechnology(id: string, fields: Partial<Technology>): Technology {
  const rewards = { rewardIds: [], rewardStructureIds: [] };
  return { id, nameKey: id, level: 2, cost: 1, pointType: 'normal', ...rewards, ...fields };
}

const technologies = [
  createTechnology('Bow', { cost: 2 }),
  createTechnology('Cooking', { cost: 3, rewardStructureIds: ['CampFire'] }),
  createTechnology('Incubator', { level: 10, cost: 4, pointType: 'ancient' }),
];
const pack = createPack({ technologies });
const progressById = { Bow: { done: true, updatedAt: 0 } };

function buildRows(search: Partial<TreeSearch> = {}) {
  const texts = createGameTexts(pack, 'en');
  return buildTreeRows(
    pack,
    texts,
    { ...EMPTY_TREE_SEARCH, ...search },
    { progressById, playerLevel: 10 },
  );
}

function listRowKeys(search?: Partial<TreeSearch>) {
  return buildRows(search).map(({ key }) => key);
}

it('groups technologies under their levels, in numeric order', () => {
  expect(listRowKeys()).toEqual(['level:2', 'Bow', 'Cooking', 'level:10', 'Incubator']);
});

it('finds the rows to make sticky', () => {
  expect(findLevelRowIndices(buildRows())).toEqual([0, 3]);
});

it('finds a technology by the name of a reward', () => {
  expect(listRowKeys({ query: 'campfire' })).toEqual(['level:2', 'Cooking']);
});

it('keeps only ancient technologies', () => {
  expect(listRowKeys({ isAncientOnly: true })).toEqual(['level:10', 'Incubator']);
});

it('hides the levels below the player level', () => {
  expect(listRowKeys({ isLowerLevelHidden: true })).toEqual(['level:10', 'Incubator']);
});

it('hides unlocked technologies', () => {
  expect(listRowKeys({ isUnlockedHidden: true })).toEqual([
    'level:2',
    'Cooking',
    'level:10',
    'Incubator',
  ]);
});

it('counts hidden technologies in the completion of their level', () => {
  const [levelRow] = buildRows({ isUnlockedHidden: true });

  expect(levelRow).toMatchObject({ completion: { doneCount: 1, totalCount: 2 } });
});
