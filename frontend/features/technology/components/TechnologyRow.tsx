import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Technology } from '../../../data/schema/technology';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

type Props = Partial<ListRowProps> & {
  technology: Technology;
};

export default function TechnologyRow({ technology, ...rowProps }: Props) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(technology)}
      onPress={() => navigation.push('TechnologyDetail', { techId: technology.id })}
      {...rowProps}
    />
  );
}
