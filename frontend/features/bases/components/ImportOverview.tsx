import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import { SPACING, type ToneName } from '../../../constants/theme';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import { MAX_ROSTER_SIZE } from '../../roster/individual';
import type { ImportPlan } from '../import/importPlan';
import { countWorkers } from '../workCoverage';

type ChangeKind = 'catchCounts' | 'individuals' | 'bosses' | 'technologies' | 'unknownIds';

type Props = {
  fileName: string;
  plan: ImportPlan;
};

/** The totals at the top of the import preview. */
export default function ImportOverview({ fileName, plan }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const bases = plan.worlds.flatMap((world) => world.bases);
  const workerCount = sumBy(bases, ({ workerGroups }) => countWorkers(workerGroups));
  const replacedWorldNames = plan.worlds.flatMap((world) => world.replacedWorld?.name ?? []);

  function renderChange(kind: ChangeKind, count: number, icon: IconName, tone: ToneName) {
    return (
      count > 0 && (
        <ListRow
          title={t(`saveImport.changes.${kind}`, { count })}
          leading={<IconWell icon={icon} tone={tone} size={36} />}
        />
      )
    );
  }

  return (
    <View style={styles.overview}>
      {plan.rosterSize > MAX_ROSTER_SIZE && (
        <Notice
          tone="danger"
          title={t('saveImport.rosterLimit.title')}
          message={t('saveImport.rosterLimit.message', {
            size: plan.rosterSize,
            limit: MAX_ROSTER_SIZE,
          })}
        />
      )}
      {replacedWorldNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('saveImport.replacesBases', { worlds: replacedWorldNames.join(', ') })}
        />
      )}
      <Card>
        <AppText variant="heading" role="heading" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <TileGrid>
          <StatTile label={t('backup.records.worlds')} value={formatNumber(plan.worlds.length)} />
          <StatTile label={t('screens.Bases')} value={formatNumber(bases.length)} />
          <StatTile label={t('bases.workers.title')} value={formatNumber(workerCount)} />
        </TileGrid>
        {renderChange('catchCounts', plan.catchCountChanges.length, 'paw', 'Leaf')}
        {renderChange('individuals', plan.addedIndividualCount, 'egg', 'Dragon')}
        {renderChange('bosses', plan.newEncounterIds.length, 'skull', 'Fire')}
        {renderChange('technologies', plan.newTechIds.length, 'bulb', 'Water')}
        {renderChange('unknownIds', plan.unknownIdCount, 'help', 'warning')}
        {plan.removedIndividualCount > 0 && (
          <Notice
            message={t('saveImport.replacesRoster', { count: plan.removedIndividualCount })}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, marginBottom: SPACING.sm },
});
