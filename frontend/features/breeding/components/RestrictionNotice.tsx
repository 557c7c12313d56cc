import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { useBreedingTable } from '../hooks/useBreedingTable';
import { findRestriction } from '../parentPairs';

type Props = {
  species: Creature;
};

/** Explains a self-only species or one without parents. It renders nothing for any other. */
export default function RestrictionNotice({ species }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const restriction = findRestriction(useBreedingTable(), species.id);

  if (!restriction) {
    return null;
  }
  return (
    <Notice
      title={t(`breeding.restrictions.${restriction}.title`)}
      message={t(`breeding.restrictions.${restriction}.message`, { name: texts.getName(species) })}
    />
  );
}
