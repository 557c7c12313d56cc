import type { GlyphName } from '../../assets/glyphs.generated';

export const HUB_GLYPHS = {
  Items: 'light-backpack',
  Technologies: 'gear-hammer',
  Skills: 'bolt-spell-cast',
  Bases: 'wood-cabin',
  Encounters: 'crowned-skull',
  Servers: 'server-rack',
} satisfies Record<string, GlyphName>;

export type HubScreenName = keyof typeof HUB_GLYPHS;
