import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Item } from '../../../data/schema/item';
import EffectList from '../../skills/components/EffectList';
import SkillRow from '../../skills/components/SkillRow';

type Props = {
  item: Item;
};

export default function ItemEffectCards({ item }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();

  return (
    <>
      {item.effects && (
        <Card title={t('items.whileEquipped')}>
          <EffectList effects={item.effects} />
        </Card>
      )}
      {item.taughtSkillId !== undefined && (
        <Card title={t('items.teaches')}>
          <SkillRow skill={getRecord(pack, 'skills', item.taughtSkillId)} />
        </Card>
      )}
    </>
  );
}
