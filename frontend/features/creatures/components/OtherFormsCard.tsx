import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import CreatureRow from '../../catalog/components/CreatureRow';
import { listOtherForms } from '../../catalog/creatureFamily';
import { getFormLabel } from '../../catalog/creatureLabels';

type Props = {
  creature: Creature;
};

export default function OtherFormsCard({ creature }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const otherForms = listOtherForms(pack, creature);

  if (otherForms.length === 0) {
    return null;
  }

  return (
    <Card title={t('creatures.otherForms')}>
      {otherForms.map((form) => (
        <CreatureRow key={form.id} creature={form} subtitle={getFormLabel(t, pack, form)} />
      ))}
    </Card>
  );
}
