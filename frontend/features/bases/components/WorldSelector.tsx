import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import WrapRow from '../../../components/WrapRow';
import { selectWorld, useBasesStore } from '../basesStore';

type Props = {
  selectedWorldId: string;
  onCreateWorld: () => void;
};

/** The chips wrap, because a scrolling line would hide a newly created or imported world. */
export default function WorldSelector({ selectedWorldId, onCreateWorld }: Props) {
  const { t } = useTranslation();
  const worlds = useBasesStore((state) => state.worlds);

  return (
    <WrapRow>
      {worlds.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === selectedWorldId}
          onPress={() => selectWorld(id)}
        />
      ))}
      <Chip icon="add" label={t('bases.world.create')} onPress={onCreateWorld} />
    </WrapRow>
  );
}
