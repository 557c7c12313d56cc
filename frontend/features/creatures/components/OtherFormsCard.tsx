import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { joinDetails } from '../../../utils/joinDetails';
import CreatureRow from '../../catalog/components/CreatureRow';
import { getCreatureForm, isHardModeForm, listOtherForms } from '../../catalog/creatureFamily';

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
        <CreatureRow
          key={form.id}
          creature={form}
          subtitle={joinDetails(
            t(`creatures.forms.${getCreatureForm(form)}`),
            isHardModeForm(pack, form) && t('creatures.hardMode'),
          )}
        />
      ))}
    </Card>
  );
}
