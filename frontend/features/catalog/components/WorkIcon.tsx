import TonedPortrait from '../../../components/TonedPortrait';
import type { WorkType } from '../../../constants/game';
import { WORK_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import type { ToneName } from '../../../constants/theme';

const WORK_TONES: Record<WorkType, ToneName> = {
  EmitFlame: 'Fire',
  Watering: 'Water',
  Seeding: 'Leaf',
  GenerateElectricity: 'Electricity',
  Handcraft: 'Earth',
  Collection: 'Leaf',
  Deforest: 'Earth',
  Mining: 'Dark',
  ProductMedicine: 'Dragon',
  Cool: 'Ice',
  Transport: 'Earth',
  MonsterFarm: 'Fire',
};

type Props = {
  workType: WorkType;
  size?: number;
};

export default function WorkIcon({ workType, size = 36 }: Props) {
  return <TonedPortrait glyph={WORK_GLYPHS[workType]} tone={WORK_TONES[workType]} size={size} />;
}
