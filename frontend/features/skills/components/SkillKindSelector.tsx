import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import SegmentedControl from '../../../components/SegmentedControl';
import { SKILL_KINDS } from '../../../constants/game';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import type { SkillQuery } from '../skillQuery';

type KindFilter = SkillQuery['kind'];

type Props = {
  selectedKind: KindFilter;
  onChange: (kind: KindFilter) => void;
};

/** Four translated labels do not fit a narrow screen as segments, so there they are chips. */
export default function SkillKindSelector({ selectedKind, onChange }: Props) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const options: { value: KindFilter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    ...SKILL_KINDS.map((kind) => ({ value: kind, label: t(`skills.kinds.${kind}`) })),
  ];

  if (!isNarrowScreen) {
    return <SegmentedControl options={options} selectedValue={selectedKind} onChange={onChange} />;
  }
  return (
    <ChipBar>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedKind}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipBar>
  );
}
