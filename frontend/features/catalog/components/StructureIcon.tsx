import TonedPortrait, { type PortraitAppearance } from '../../../components/TonedPortrait';
import type { ToneName } from '../../../constants/theme';
import type { Structure } from '../../../data/schema/technology';
import { getStructureGlyph } from '../structureGlyph';

export const STRUCTURE_TONE: ToneName = 'Earth';

type Props = PortraitAppearance & {
  structure: Structure;
};

export default function StructureIcon({ structure, ...appearance }: Props) {
  return (
    <TonedPortrait glyph={getStructureGlyph(structure)} tone={STRUCTURE_TONE} {...appearance} />
  );
}
