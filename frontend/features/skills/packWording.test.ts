import { range, uniq } from 'es-toolkit';

import { bundledPack } from '../../data/bundledPack';
import { findRecord, getRecord } from '../../data/records';
import { type Effect, PARTNER_RANK_COUNT } from '../../data/schema/skill';
import { createWordingContext } from '../../test/wordingContext';
import { describeActivation, summarizeEffects } from './effectText';
import { getEffectsAtRank } from './partnerRanks';
import { findPartnerSpecies } from './skillHolders';
import { summarizeSkill } from './skillSummary';

const FALLBACK_LABEL = /Special effect|Conditions apply/;
/** An identifier, a text key, or a template argument that is unresolved or empty. */
const RAW_TEXT = /[a-z][A-Z]|_|[a-z]\.[a-zA-Z]|[{}]|undefined|NaN|^ |\( | \)| {2}| $/;

const context = createWordingContext();
const skills = bundledPack.getTable('skills');
const partnerSkills = skills.filter((skill) => skill.kind === 'partner');
const effects = [
  ...skills.flatMap((skill) => (skill.kind === 'partner' ? [] : skill.effects)),
  ...partnerSkills.flatMap((skill) =>
    range(PARTNER_RANK_COUNT).flatMap((rank) => getEffectsAtRank(skill, rank)),
  ),
  ...bundledPack.getTable('items').flatMap((item) => item.effects ?? []),
];

/** Throws if the effect links to a record that the pack lacks. */
function listEffectTexts(effect: Effect) {
  const summary = summarizeEffects(context, [effect]);
  return effect.activation
    ? [summary, describeActivation(context.t, effect.activation)]
    : [summary];
}

describe('every skill and item effect', () => {
  const effectTexts = uniq(effects.flatMap(listEffectTexts));

  it('has a label of its own', () => {
    expect(effectTexts.filter((text) => FALLBACK_LABEL.test(text))).toEqual([]);
  });

  it('shows no identifier, text key or unfilled template', () => {
    expect(effectTexts.filter((text) => RAW_TEXT.test(text))).toEqual([]);
  });

  it('names its target unless the target is implicit', () => {
    const unnamedTargets = uniq(effects.map((effect) => effect.target)).filter(
      (target) => summarizeEffects(context, [{ type: 'Mount', value: 0, target }]) === 'Rideable',
    );

    expect(unnamedTargets.sort()).toEqual(['ToBuildObject', 'ToEnemy', 'ToSelf']);
  });
});

it('has a summary for every skill', () => {
  expect(skills.filter((skill) => summarizeSkill(context, skill) === '')).toEqual([]);
});

it('links every partner skill to a species', () => {
  expect(partnerSkills.filter(({ id }) => !findPartnerSpecies(bundledPack, id))).toEqual([]);
});

it('links all partner gear to an item', () => {
  const gearItemIds = partnerSkills.flatMap((skill) => skill.gearItemId ?? []);

  expect(gearItemIds.filter((id) => !findRecord(bundledPack, 'items', id))).toEqual([]);
});

it.each([
  ['FireBall', 'Power 600 · Cooldown 30\u00a0s'],
  ['PoisonFog', 'Poison build-up · Cooldown 30\u00a0s'],
  ['Legend', 'Attack +20% · Defense +20% · Movement speed +20%'],
  ['SnowBoss', 'Research speed +30% · Mutation chance +2% · Never loses sanity'],
  ['PARTNERSKILL_HawkBird', 'Flying mount'],
  ['PARTNERSKILL_CowPal', 'Produces items at a ranch (Milk)'],
  ['PARTNERSKILL_NightFox', 'Locates effigies'],
  ['PARTNERSKILL_WizardOwl', 'Attack +15% (Dark creatures)'],
  ['PARTNERSKILL_RobinHood', 'Weapon damage +10% (Player, Bows)'],
  ['PARTNERSKILL_CloverFairy', 'Gathering level +1 (Other base creatures)'],
  ['PARTNERSKILL_MopBaby', 'Strengthens a party member (For Sweepa)'],
  ['PARTNERSKILL_Suzaku', 'Flying mount · Movement speed +5% (Per other Fire party member)'],
  ['PARTNERSKILL_Anubis', 'Attacks deal Ground damage (Player) · Attack +30% (Player)'],
])('summarizes %s as "%s"', (skillId, expectedSummary) => {
  expect(summarizeSkill(context, getRecord(bundledPack, 'skills', skillId))).toBe(expectedSummary);
});
