import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import CreaturePortrait from './CreaturePortrait';

type Props = Partial<ListRowProps> & {
  creature: Creature;
};

/** A row with a creature's portrait and name. By default it opens the creature's detail screen. */
export default function CreatureRow({ creature, ...rowProps }: Props) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(creature)}
      leading={<CreaturePortrait creature={creature} />}
      onPress={() => navigation.push('CreatureDetail', { creatureId: creature.id })}
      {...rowProps}
    />
  );
}
