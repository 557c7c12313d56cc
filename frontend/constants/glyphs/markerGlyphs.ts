import type { GlyphName } from '../../assets/glyphs.generated';
import type { MarkerType } from '../game';

export const MARKER_GLYPHS: Record<MarkerType, GlyphName> = {
  spawn: 'paw-print',
  tower: 'white-tower',
  fieldBoss: 'crowned-skull',
  dungeon: 'cave-entrance',
  merchant: 'shop',
  npc: 'conversation',
  resource: 'minerals',
  fastTravel: 'eagle-emblem',
  effigy: 'colombian-statue',
  egg: 'dinosaur-egg',
  chest: 'locked-chest',
  skillFruit: 'fruit-tree',
};
