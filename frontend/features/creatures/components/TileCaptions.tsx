import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import type { StatName, WorkType } from '../../../constants/game';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import WorkIcon from '../../catalog/components/WorkIcon';
import { findFormQualifier } from '../../catalog/creatureLabels';
import { useIndexStore } from '../indexStore';

type Props = {
  creature: Creature;
};

/** The lines under a tile's name: its form qualifier and the values that are sorted or filtered. */
export default function TileCaptions({ creature }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const sort = useIndexStore((state) => state.sort);
  const filteredWorkTypes = useIndexStore((state) => state.filters.workTypes);
  const selectedWorkTypes =
    sort.kind === 'work' ? uniq([sort.workType, ...filteredWorkTypes]) : filteredWorkTypes;
  const workTypes = selectedWorkTypes.filter((workType) => workType in creature.work);
  const qualifier = findFormQualifier(t, pack, creature);

  function getStatCaption(statName: StatName): string {
    const label = t(`catalog.stats.${statName}`);
    return t('common.labelWithCount', { label, total: creature.stats[statName] });
  }

  function getWorkLabel(workType: WorkType): string {
    const label = texts.getWorkName(workType);
    return t('common.labelWithCount', { label, total: creature.work[workType] });
  }

  const captions = compact([qualifier, sort.kind === 'stat' && getStatCaption(sort.statName)]);

  return (
    <>
      {captions.map((caption) => (
        <AppText key={caption} variant="caption" color="textMuted" align="center">
          {caption}
        </AppText>
      ))}
      {workTypes.length > 0 && (
        <View style={styles.workLevels}>
          {workTypes.map((workType) => (
            <View
              key={workType}
              role="img"
              aria-label={getWorkLabel(workType)}
              style={styles.workLevel}
            >
              <WorkIcon workType={workType} size={24} />
              <AppText variant="bodyBold">{creature.work[workType]}</AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  workLevels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
  workLevel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 2 },
});
