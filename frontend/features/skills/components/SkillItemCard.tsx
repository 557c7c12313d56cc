import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import type { Skill } from '../../../data/schema/skill';
import ItemRow from '../../catalog/components/ItemRow';
import { grantsSkill } from '../../catalog/itemSkills';

type Props = {
  skill: Skill;
};

/** The fruit, implant or gear that grants a skill, if there is any. */
export default function SkillItemCard({ skill }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const items = pack.getTable('items').filter((item) => grantsSkill(item, skill));

  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={t(`skills.itemTitles.${skill.kind}`)}>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </Card>
  );
}
