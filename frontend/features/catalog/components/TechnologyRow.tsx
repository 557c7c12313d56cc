import { useTranslation } from 'react-i18next';

import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Technology } from '../../../data/schema/technology';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getTechnologySummary } from '../technologyLabels';
import TechnologyIcon from './TechnologyIcon';

type Props = Partial<ListRowProps> & {
  technology: Technology;
};

export default function TechnologyRow({ technology, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(technology)}
      subtitle={getTechnologySummary(t, technology)}
      leading={<TechnologyIcon technology={technology} />}
      onPress={() => navigation.push('TechnologyDetail', { techId: technology.id })}
      {...rowProps}
    />
  );
}
