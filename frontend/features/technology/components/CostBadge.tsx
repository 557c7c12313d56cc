import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import { type Cost, getCostLabel, POINT_TONES } from '../../catalog/technologyLabels';

type Props = Cost;

export default function CostBadge({ pointType, cost }: Props) {
  const { t } = useTranslation();

  return <Badge tone={POINT_TONES[pointType]} label={getCostLabel(t, { pointType, cost })} />;
}
