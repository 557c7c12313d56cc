import Portrait from '../../../components/Portrait';
import type { WorkType } from '../../../constants/game';
import { WORK_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import type { ToneName } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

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
  const { tones } = useTheme();

  return <Portrait glyph={WORK_GLYPHS[workType]} tone={tones[WORK_TONES[workType]]} size={size} />;
}
