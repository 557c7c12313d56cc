import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Technology } from '../../../data/schema/technology';
import EncounterRow from '../../catalog/components/EncounterRow';
import TechnologyRow from '../../catalog/components/TechnologyRow';

type Props = {
  technology: Technology;
};

/** Renders nothing for a technology that needs only its level and points. */
export default function RequirementsCard({ technology }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { requiredTechId, requiredEncounterId } = technology;

  if (requiredTechId === undefined && requiredEncounterId === undefined) {
    return null;
  }
  return (
    <Card title={t('technology.requires')}>
      {requiredTechId !== undefined && (
        <TechnologyRow technology={getRecord(pack, 'technologies', requiredTechId)} />
      )}
      {requiredEncounterId !== undefined && (
        <EncounterRow encounter={getRecord(pack, 'encounters', requiredEncounterId)} />
      )}
    </Card>
  );
}
