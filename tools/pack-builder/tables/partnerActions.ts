import { getElementNameKey } from '@hatchlore/frontend/data/gameTexts';
import type { PartnerSkill, RankedEffect } from '@hatchlore/frontend/data/schema/skill';
import { z } from 'zod';

import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';
import { findDescribedElement } from './partnerDescription';

type ActionEffect = Pick<RankedEffect, 'type'> & Partial<RankedEffect>;

const NO_ACTION = 'Unknown';

/** Actions that do nothing but apply the scripted passives of their species. */
const BUFF_ACTIONS = ['Berserk', 'StatusUp', 'StatusUp_AddEffect'];

const ACTION_EFFECTS: Record<string, ActionEffect> = {
  AssaultRifle: { type: 'GunAttack' },
  Flamethrower: { type: 'BecomeRangedWeapon' },
  Flamethrower_Ice: { type: 'BecomeRangedWeapon' },
  Grenade: { type: 'BecomeBomb' },
  Heal_FlowerDoll: { type: 'Heal', target: 'ToTrainer' },
  Heal_LilyQueen: { type: 'Heal', target: 'ToPartyAndTrainer' },
  JumpFrog: { type: 'LaunchPlayer' },
  Launcher: { type: 'BecomeRangedWeapon' },
  NightRunner: { type: 'Dash' },
  NightVision: { type: 'NightVision' },
  OnHeadShoot: { type: 'GunAttack' },
  OpenTreasure: { type: 'OpenChest' },
  ReturnToBaseCamp: { type: 'ReturnToBase' },
  RevivePal: { type: 'ReviveSelf', activation: 'Deployed' },
  RevivePlayer: { type: 'RevivePlayer', activation: 'InParty' },
  RocketLauncher: { type: 'BecomeRocket' },
  RocketLauncher_Electric: { type: 'BecomeRocket' },
  SearchDungeon: { type: 'LocateTreasure' },
  Shiled: { type: 'BecomeShield' },
  Shotgun: { type: 'GunAttack' },
  SpinningShell: { type: 'Drill' },
  StatusUp_GiveElement: { type: 'AttackElement', target: 'ToTrainer' },
  StatusUp_NightFox: { type: 'LocateEffigies' },
  Stealth: { type: 'Invisibility', target: 'ToSelfAndTrainer' },
  SwordCutlassfish_Katana: { type: 'BecomeSword' },
  Toboggan: { type: 'SkillAttack' },
  Toboggan_Fire: { type: 'SkillAttack' },
  UniqueRide_Barrier: { type: 'Barrier', activation: 'Riding' },
  UniqueRide_ShortDash: { type: 'Dash', activation: 'Riding' },
  UniqueRide_ShortDash_PoseidonOrca: { type: 'WaterJump', activation: 'Riding' },
  UniqueRideMelee_SnowHammer: { type: 'HeavyWeapon', activation: 'Riding' },
  UniqueRideShooting_ArmLaser: { type: 'Laser', activation: 'Riding' },
  UniqueRideShooting_ArmLaser_GrassGolem_Dark: { type: 'Laser', activation: 'Riding' },
  UniqueRideShooting_DualGrenadeLauncher: { type: 'HeavyWeapon', activation: 'Riding' },
  UniqueRideShooting_Grappling: { type: 'Grapple', activation: 'Riding' },
  UniqueRideShooting_JetMissile: { type: 'HeavyWeapon', activation: 'Riding' },
  UniqueRideShooting_Minigun: { type: 'HeavyWeapon', activation: 'Riding' },
  UniqueRideShooting_MultiMissile: { type: 'HeavyWeapon', activation: 'Riding' },
  Waza: { type: 'SkillAttack' },
};

/** By species id: species that use a shared action for another purpose. */
const SPECIES_ACTION_EFFECTS: Record<string, ActionEffect> = {
  BlackPuppy: { type: 'LocateOre', itemIds: ['Chromium'] },
};

/** The effect types whose amount is the main value: a power, a multiplier or a share of HP. */
const MAIN_VALUE_TYPES = [
  'BecomeBomb',
  'BecomeRangedWeapon',
  'BecomeRocket',
  'BecomeSword',
  'Drill',
  'FollowUp',
  'GuardBase',
  'GunAttack',
  'Heal',
  'HeavyWeapon',
  'RevivePlayer',
  'SkillAttack',
];

function findActionName(action: ExportRow): string | undefined {
  const actionName = action.findString('SkillName');
  return actionName === NO_ACTION ? undefined : actionName;
}

function findRankValues(action: ExportRow, column: string): number[] | undefined {
  const values = action.getValue(column, z.array(z.number()));
  return values.length > 0 ? values : undefined;
}

export function applyMainValue(effect: RankedEffect, action: ExportRow): RankedEffect {
  return MAIN_VALUE_TYPES.includes(effect.type)
    ? { ...effect, valueByRank: findRankValues(action, 'ActiveSkill_MainValueByRank') }
    : effect;
}

/** Reads the `ActiveSkill` struct of a parameter row. An unlisted action keeps its game name. */
export function readActionEffects(
  action: ExportRow,
  markup: string,
  skillId: string | undefined,
): RankedEffect[] {
  const actionName = findActionName(action);
  if (actionName === undefined || BUFF_ACTIONS.includes(actionName)) {
    return [];
  }
  const fields = SPECIES_ACTION_EFFECTS[action.key] ?? ACTION_EFFECTS[actionName];
  const element = fields?.type === 'AttackElement' ? findDescribedElement(markup) : undefined;
  return [
    {
      type: actionName,
      target: 'ToSelf',
      activation: 'OnUse',
      subjectKey: element && getElementNameKey(element),
      skillId,
      ...fields,
    },
  ];
}

export function readActionTimes(
  gameExport: GameExport,
  action: ExportRow,
): Pick<PartnerSkill, 'cooldownByRank' | 'durationByRank'> {
  const actionName = findActionName(action);
  if (actionName === undefined) {
    return {};
  }
  const actionRow = gameExport.getTable('partnerActions').getRow(actionName, action);
  const cooldown = [actionRow.getNumber('CoolDownTime')];
  // EffectTime is the size of a gauge. It is a duration only if attacks do not drain the gauge.
  const isTimed = actionRow.getNumber('ExecCost') === 0;
  const duration = isTimed ? [actionRow.getNumber('EffectTime')] : undefined;
  return {
    cooldownByRank: findRankValues(action, 'ActiveSkill_OverWriteCoolTimeByRank') ?? cooldown,
    durationByRank: findRankValues(action, 'ActiveSkill_OverWriteEffectTimeByRank') ?? duration,
  };
}
