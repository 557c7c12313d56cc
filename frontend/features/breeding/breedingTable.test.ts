import { sumBy } from 'es-toolkit';

import type { Creature } from '../../data/schema/creature';
import { breedingTable, SPECIES_IDS } from '../../test/breedingFixtures';
import { createCreature } from '../../test/packFixtures';
import { createBreedingTable, findChildren, findParentPairs } from './breedingTable';

describe('findChildren with the bundled pack', () => {
  it.each([
    ['Fuddler + Suzaku = Souffline', 'CuteMole', 'Suzaku', 'DandelionGirl'],
    ['Jormuntide Ignis + Braloha = Wumpo Botan', 'Umihebi_Fire', 'Plesiosaur', 'Yeti_Grass'],
    ['Kitsun Noct + Felbat = Bulldosu', 'AmaterasuWolf_Dark', 'CatVampire', 'SumoDog'],
    ['Lamball + Chikipi = Teafant', 'SheepBall', 'ChickenPal', 'Ganesha'],
    ['Jetragon + Frostallion = Aegidron', 'JetDragon', 'IceHorse', 'DomeArmorDragon'],
  ])('gives %s by rank', (_title, parentA, parentB, child) => {
    expect(findChildren(breedingTable, parentA, parentB)).toEqual([
      { parentA, parentB, child, special: false },
    ]);
  });

  it.each([
    ['LazyDragon', 'ElecCat'],
    ['ElecCat', 'LazyDragon'],
  ])('applies the special combination to %s + %s', (parentA, parentB) => {
    expect(findChildren(breedingTable, parentA, parentB)).toEqual([
      { parentA, parentB, child: 'LazyDragon_Electric', special: true },
    ]);
  });

  it('returns both children where gender decides', () => {
    expect(findChildren(breedingTable, 'FoxMage', 'CatMage')).toMatchObject([
      { child: 'CatMage_Fire', parentAGender: 'male', parentBGender: 'female' },
      { child: 'FoxMage_Dark', parentAGender: 'female', parentBGender: 'male' },
    ]);
  });

  it('breeds a boss form as its species', () => {
    expect(findChildren(breedingTable, 'BOSS_LazyDragon', 'ElecCat')).toMatchObject([
      { child: 'LazyDragon_Electric' },
    ]);
  });

  it('returns nothing for an unknown parent', () => {
    expect(findChildren(breedingTable, 'Unknown', 'ElecCat')).toEqual([]);
  });
});

describe('findParentPairs with the bundled pack', () => {
  it('lists each of the 45,451 pairs once, and the gender-dependent pair twice', () => {
    expect(sumBy(SPECIES_IDS, (id) => findParentPairs(breedingTable, id).length)).toBe(45452);
  });

  it('gives the genders that a pair needs', () => {
    expect(findParentPairs(breedingTable, 'CatMage_Fire')).toContainEqual(
      expect.objectContaining({
        parentA: 'CatMage',
        parentAGender: 'female',
        parentBGender: 'male',
      }),
    );
  });
});

describe('the rank rule', () => {
  const low = createCreature({ id: 'Low', number: 2, breedRank: 100 });
  const high = createCreature({ id: 'High', number: 1, breedRank: 200 });

  function findChildId(creatures: Creature[]) {
    return findChildren(createBreedingTable(creatures, []), 'Low', 'High')[0]?.child;
  }

  it('gives a tie to the lower number by default', () => {
    expect(findChildId([low, high])).toBe('High');
  });

  it('gives a tie to the higher breedPriority', () => {
    expect(
      findChildId([
        { ...low, breedPriority: 9 },
        { ...high, breedPriority: 5 },
      ]),
    ).toBe('Low');
  });

  it('breaks a tie between candidates of the same rank', () => {
    const later = createCreature({ id: 'Later', number: 9, breedRank: 140 });
    const earlier = createCreature({ id: 'Earlier', number: 8, breedRank: 140 });

    expect(findChildId([low, high, later, earlier])).toBe('Earlier');
  });

  it('rounds the mean rank up', () => {
    expect(findChildId([low, { ...high, number: 3, breedRank: 101 }])).toBe('High');
  });

  it.each([
    ['a variant', { variantOf: 'Low' }],
    ['a boss', { isBoss: true }],
  ])('excludes %s by default', (_title, fields) => {
    expect(
      findChildId([low, high, createCreature({ id: 'Middle', breedRank: 150, ...fields })]),
    ).toBe('High');
  });

  it('includes a variant that is a rank candidate', () => {
    const variant = createCreature({
      id: 'Middle',
      breedRank: 150,
      variantOf: 'Low',
      isRankCandidate: true,
    });

    expect(findChildId([low, high, variant])).toBe('Middle');
  });

  it("applies a tribe's special combination to its colour variant", () => {
    const gold = { ...low, id: 'Gold', variantOf: 'Low' };
    const rare = createCreature({ id: 'Rare', breedRank: 900 });
    const combo = { parentA: 'Low', parentB: 'High', child: 'Rare', special: true };

    const table = createBreedingTable([low, high, gold, rare], [combo]);

    expect(findChildren(table, 'Gold', 'High')).toMatchObject([{ child: 'Rare', special: true }]);
  });
});
