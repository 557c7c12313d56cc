import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton';
import { useActivePack } from '../../../../context/PackContext';
import { getRecord } from '../../../../data/records';
import { openMap, useAppNavigation } from '../../../../hooks/useAppNavigation';
import { joinDetails } from '../../../../utils/joinDetails';
import CreatureRow from '../../../catalog/components/CreatureRow';

type Props = {
  speciesId: string;
  /** Follows the level in the subtitle. */
  detail?: string;
};

export default function WildSpeciesRow({ speciesId, detail }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const species = getRecord(pack, 'creatures', speciesId);
  const level = species.minWildLevel;

  return (
    <CreatureRow
      creature={species}
      subtitle={joinDetails(level !== undefined && t('chains.wildLevel', { level }), detail)}
      controls={
        <IconButton
          icon="map-outline"
          label={t('tracker.showOnMap', { name: texts.getName(species) })}
          onPress={() => openMap(navigation, { creatureId: speciesId })}
        />
      }
    />
  );
}
