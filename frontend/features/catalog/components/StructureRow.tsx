import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Structure } from '../../../data/schema/technology';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import StructureIcon from './StructureIcon';

type Props = Partial<ListRowProps> & {
  structure: Structure;
};

export default function StructureRow({ structure, ...rowProps }: Props) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(structure)}
      leading={<StructureIcon structure={structure} />}
      onPress={() => navigation.push('StructureDetail', { structureId: structure.id })}
      {...rowProps}
    />
  );
}
