import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import ItemRow from '../../catalog/components/ItemRow';
import TechnologyRow from '../../catalog/components/TechnologyRow';
import ProgressCheckbox from '../../progress/components/ProgressCheckbox';

type Props = {
  techId?: string;
  schematicItemId?: string;
};

/** Renders nothing for a recipe or structure that is available from the start. */
export default function UnlockCard({ techId, schematicItemId }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const technology = techId ? getRecord(pack, 'technologies', techId) : undefined;
  const schematic = schematicItemId ? getRecord(pack, 'items', schematicItemId) : undefined;

  if (!technology && !schematic) {
    return null;
  }
  return (
    <Card title={t('items.unlockedBy')}>
      {technology && (
        <TechnologyRow
          technology={technology}
          controls={
            <ProgressCheckbox kind="tech" refId={technology.id} name={texts.getName(technology)} />
          }
        />
      )}
      {schematic && (
        <ItemRow
          item={schematic}
          controls={
            <ProgressCheckbox kind="item" refId={schematic.id} name={texts.getName(schematic)} />
          }
        />
      )}
    </Card>
  );
}
