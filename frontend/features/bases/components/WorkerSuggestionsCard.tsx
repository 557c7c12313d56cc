import { partition } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import WrapRow from '../../../components/WrapRow';
import type { WorkType } from '../../../constants/game';
import { WORK_GLYPHS } from '../../../constants/glyphs/commonGlyphs';
import { useActivePack } from '../../../context/PackContext';
import { getAllSpecies } from '../../../data/species';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { Base } from '../basesState';
import { useWorkerAssignment } from '../hooks/useWorkerAssignment';
import { suggestWorkers } from '../workCoverage';
import WorkLevels from './WorkLevels';

type Props = {
  base: Base;
  uncoveredWorkTypes: readonly WorkType[];
};

export default function WorkerSuggestionsCard({ base, uncoveredWorkTypes }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { getAvailability, addWorker } = useWorkerAssignment(base);
  const freeSpecies = getAllSpecies(pack).filter(
    (species) => getAvailability(species).freeCount > 0,
  );
  const gaps = uncoveredWorkTypes.map((workType) => ({
    workType,
    candidates: suggestWorkers(freeSpecies, workType, uncoveredWorkTypes),
  }));
  const [fillableGaps, unfillableGaps] = partition(gaps, ({ candidates }) => candidates.length > 0);

  return (
    <Card title={t('bases.suggestions.title')}>
      {fillableGaps.map(({ workType, candidates }) => (
        <Fragment key={workType}>
          <WrapRow>
            <Badge glyph={WORK_GLYPHS[workType]} label={texts.getWorkName(workType)} />
          </WrapRow>
          {candidates.map((species) => (
            <CreatureRow
              key={species.id}
              creature={species}
              subtitle={<WorkLevels creature={species} />}
              controls={
                <IconButton
                  variant="secondary"
                  icon="add"
                  label={t('bases.suggestions.add', { name: texts.getName(species) })}
                  onPress={() => addWorker(species)}
                />
              }
            />
          ))}
        </Fragment>
      ))}
      {unfillableGaps.length > 0 && (
        <AppText variant="small" color="textMuted">
          {t('bases.suggestions.none', {
            workTypes: unfillableGaps.map(({ workType }) => texts.getWorkName(workType)).join(', '),
          })}
        </AppText>
      )}
    </Card>
  );
}
