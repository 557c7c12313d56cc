import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import type { Encounter } from '../../../data/schema/encounter';
import { openBreeding, openMap, useAppNavigation } from '../../../hooks/useAppNavigation';
import CreatureRow from '../../catalog/components/CreatureRow';
import ElementBadge from '../../catalog/components/ElementBadge';
import { useProgressStore } from '../../progress/progressStore';
import { listMissingCounters } from '../counters';

type Props = {
  encounter: Encounter;
};

export default function MissingCountersCard({ encounter }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const catchRecords = useProgressStore((progress) => progress.creature);
  const counters = useMemo(
    () => listMissingCounters(pack, encounter, catchRecords),
    [pack, encounter, catchRecords],
  );

  if (counters.length === 0) {
    return null;
  }

  return (
    <Card title={t('bossTeam.counters.title')}>
      {counters.map(({ species }) => (
        <CreatureRow
          key={species.id}
          creature={species}
          subtitle={
            <WrapRow>
              {species.elements.map((element) => (
                <ElementBadge key={element} element={element} isLabelHidden />
              ))}
              <AppText variant="small" color="textMuted">
                {t('creatures.drops.fromLevel', { level: species.minWildLevel })}
              </AppText>
            </WrapRow>
          }
          controls={
            <>
              <IconButton
                icon="map-outline"
                label={t('tracker.showOnMap', { name: texts.getName(species) })}
                onPress={() => openMap(navigation, { creatureId: species.id })}
              />
              <IconButton
                icon="egg-outline"
                label={t('bossTeam.counters.breed', { name: texts.getName(species) })}
                onPress={() => openBreeding(navigation, { mode: 'chain', creatureId: species.id })}
              />
            </>
          }
        />
      ))}
    </Card>
  );
}
