import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import type { Gender } from '../../../constants/game';
import type { ToneName } from '../../../constants/theme';

const GENDER_TONES: Record<Gender, ToneName> = { male: 'Water', female: 'Dragon' };

type Props = {
  gender: Gender;
  isLabelHidden?: boolean;
};

export default function GenderBadge({ gender, isLabelHidden }: Props) {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`catalog.genders.${gender}`)}
      icon={gender}
      tone={GENDER_TONES[gender]}
      isLabelHidden={isLabelHidden}
    />
  );
}
