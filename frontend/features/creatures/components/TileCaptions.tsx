import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import type { StatName, WorkType } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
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
  const workTypes =
    sort.kind === 'work' ? uniq([sort.workType, ...filteredWorkTypes]) : filteredWorkTypes;

  function getStatCaption(statName: StatName): string {
    const label = t(`catalog.stats.${statName}`);
    return t('common.labelWithCount', { label, total: creature.stats[statName] });
  }

  function findWorkCaption(workType: WorkType): string | undefined {
    const level = creature.work[workType];
    const label = texts.getWorkName(workType);
    return level ? t('common.labelWithCount', { label, total: level }) : undefined;
  }

  const captions = compact([
    findFormQualifier(t, pack, creature),
    sort.kind === 'stat' && getStatCaption(sort.statName),
    ...workTypes.map(findWorkCaption),
  ]);

  return captions.map((caption) => (
    <AppText key={caption} variant="caption" color="textMuted" align="center">
      {caption}
    </AppText>
  ));
}
