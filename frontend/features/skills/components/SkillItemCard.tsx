import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import type { Skill } from '../../../data/schema/skill';
import ItemRow from '../../items/components/ItemRow';

type Props = {
  skill: Skill;
};

function grantsSkill(item: Item, skill: Skill): boolean {
  return skill.kind === 'partner' ? item.id === skill.gearItemId : item.taughtSkillId === skill.id;
}

/** The fruit that teaches an active skill, or the gear that unlocks a partner skill, if any. */
export default function SkillItemCard({ skill }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const items = pack.getTable('items').filter((item) => grantsSkill(item, skill));

  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={skill.kind === 'partner' ? t('skills.gear') : t('skills.fruit')}>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </Card>
  );
}
