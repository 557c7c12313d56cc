import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { ActivePack } from '../../context/PackContext';
import type { Effect } from '../../data/schema/skill';
import { joinDetails } from '../../utils/joinDetails';
import { type EffectLink, listEffectLinks } from './effectLinks';
import { formatEffectValue, isHarmfulValue } from './effectValues';
import { getEffectWording } from './effectWordings';

export type WordingContext = ActivePack & { t: TFunction };

export type EffectText = {
  label: string;
  value: string | undefined;
  isHarmful: boolean;
  /** Who receives the effect, and what limits it. */
  qualifiers: string[];
  links: EffectLink[];
};

/** The other targets are implicit: the owner, the wearer, the base or the enemy. */
const NAMED_TARGETS = [
  'ToTrainer',
  'ToSelfAndTrainer',
  'ToActiveOtomo',
  'ToParty',
  'ToPartyAndTrainer',
  'ToBaseCampPal',
  'ToOtherBaseCampPal',
  'ToElement',
  'ToSpecies',
] as const;
const ACTIVATIONS = ['InParty', 'Deployed', 'Riding', 'AtBase', 'OnUse'] as const;
const CONDITIONS = [
  'Night',
  'Sprint',
  'Airborne',
  'NonBattle',
  'AllOtomoTribeDifferent',
  'PerPartyElement',
  'PerPartySpecies',
  'WithSpecies',
] as const;
const ITEM_TYPES = [
  'Armor',
  'Food',
  'MaterialOre',
  'MaterialStone',
  'Weapon',
  'WeaponBow',
  'WeaponMelee',
  'WeaponShotgun',
] as const;

const NAME_SEPARATOR = ' / ';
const SIGNED_VALUE = /^[+−×]/;

function describeTarget(t: TFunction, target: string, names: string): string | undefined {
  // Equipment says ToOtomo for the same creature that skills call ToActiveOtomo.
  const normalizedTarget = target === 'ToOtomo' ? 'ToActiveOtomo' : target;
  const key = NAMED_TARGETS.find((candidate) => candidate === normalizedTarget);
  return key && t(`effects.targets.${key}`, { names });
}

function describeCondition(t: TFunction, condition: string, names: string): string {
  const key = CONDITIONS.find((candidate) => candidate === condition);
  return key ? t(`effects.conditions.${key}`, { names }) : t('effects.unknownCondition');
}

function describeItemType(t: TFunction, itemType: string): string {
  const key = ITEM_TYPES.find((candidate) => candidate === itemType);
  return key ? t(`effects.itemTypes.${key}`) : t('effects.unknownCondition');
}

export function describeActivation(t: TFunction, activation: string): string {
  const key = ACTIVATIONS.find((candidate) => candidate === activation);
  return key ? t(`effects.activations.${key}`) : t('effects.unknownCondition');
}

export function getEffectLabel(
  { t, texts }: WordingContext,
  { type, subjectKey }: Pick<Effect, 'type' | 'subjectKey'>,
): string {
  const subject = subjectKey ? texts.getName({ nameKey: subjectKey }) : '';
  return t(`effects.labels.${getEffectWording(type).label}`, { subject });
}

function listQualifiers(
  { t, texts }: WordingContext,
  { target, itemType, condition, elements = [] }: Effect,
  links: readonly EffectLink[],
): string[] {
  const speciesNames = links.filter((link) => link.table === 'creatures').map((link) => link.name);
  const names = [...elements.map(texts.getElementName), ...speciesNames].join(NAME_SEPARATOR);
  return compact([
    describeTarget(t, target, names),
    itemType && describeItemType(t, itemType),
    condition && describeCondition(t, condition, names),
  ]);
}

export function describeEffect(context: WordingContext, effect: Effect): EffectText {
  const { format } = getEffectWording(effect.type);
  const links = listEffectLinks(context, effect);
  return {
    label: getEffectLabel(context, effect),
    value: formatEffectValue(context.t, format, effect.value),
    isHarmful: isHarmfulValue(format, effect.value),
    qualifiers: listQualifiers(context, effect, links),
    links,
  };
}

/** A sign separates a value from its label well enough. Any other value needs punctuation. */
function appendValue(t: TFunction, label: string, value: string): string {
  return SIGNED_VALUE.test(value) ? `${label} ${value}` : t('effects.withValue', { label, value });
}

function summarizeEffect(context: WordingContext, effect: Effect): string {
  const { label, value, qualifiers, links } = describeEffect(context, effect);
  const text = value === undefined ? label : appendValue(context.t, label, value);
  // The qualifiers already name the species.
  const names = links.filter((link) => link.table !== 'creatures').map((link) => link.name);
  const details = [...qualifiers, ...names].join(', ');
  return details ? context.t('effects.withDetails', { text, details }) : text;
}

/** Words effects as one line, such as "Attack +30% · Work speed −50%". */
export function summarizeEffects(context: WordingContext, effects: readonly Effect[]): string {
  return joinDetails(...effects.map((effect) => summarizeEffect(context, effect)));
}
