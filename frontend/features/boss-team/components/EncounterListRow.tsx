import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import WrapRow from '../../../components/WrapRow';
import { useActivePack } from '../../../context/PackContext';
import type { Encounter } from '../../../data/schema/encounter';
import ElementBadge from '../../catalog/components/ElementBadge';
import EncounterRow from '../../catalog/components/EncounterRow';
import { getEncounterSummary } from '../../catalog/creatureLabels';
import ProgressCheckbox from '../../progress/components/ProgressCheckbox';
import { useIsDone } from '../../progress/progressStore';
import { listEncounterElements } from '../encounterQuery';
import { useTeam } from '../hooks/useTeam';

const MAX_LABELED_ELEMENT_COUNT = 2;

type Props = {
  encounter: Encounter;
};

export default function EncounterListRow({ encounter }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const isBeaten = useIsDone('boss', encounter.id);
  const { members } = useTeam(encounter.id);
  const elements = listEncounterElements(pack, encounter);

  return (
    <EncounterRow
      encounter={encounter}
      variant={isBeaten ? 'completed' : 'card'}
      subtitle={
        <>
          <AppText variant="small" color="textMuted">
            {getEncounterSummary(t, encounter)}
          </AppText>
          <WrapRow>
            {elements.map((element) => (
              <ElementBadge
                key={element}
                element={element}
                isLabelHidden={elements.length > MAX_LABELED_ELEMENT_COUNT}
              />
            ))}
            {members.length > 0 && (
              <Badge icon="people" label={t('bossTeam.teamSize', { size: members.length })} />
            )}
          </WrapRow>
        </>
      }
      controls={
        <ProgressCheckbox kind="boss" refId={encounter.id} name={texts.getName(encounter)} />
      }
    />
  );
}
