import type { ComponentType } from 'react';

import type { StackParamList } from '../types/navigation';

/** The list screens, which are the only routes that show an ad. */
export const AD_PLACEMENTS = [
  'Index',
  'Items',
  'Technologies',
  'Skills',
  'Encounters',
] as const satisfies (keyof StackParamList)[];

export type AdPlacement = (typeof AD_PLACEMENTS)[number];

export type AdSlotProps = {
  placement: AdPlacement;
};

/** Draws one banner under a list screen. The app does not mount it for Pro users. */
export type AdSlot = ComponentType<AdSlotProps>;
