import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';
import type { Item } from '../../../data/schema/item';
import { getAllSpecies } from '../../../data/species';
import CreatureRow from '../../catalog/components/CreatureRow';
import { getNumberLabel } from '../../catalog/creatureLabels';
import { findGrantedSkill } from '../../catalog/itemSkills';
import EffectList from '../../skills/components/EffectList';
import SkillRow from '../../skills/components/SkillRow';

type Props = {
  item: Item;
};

export default function ItemEffectCards({ item }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const skill = findGrantedSkill(pack, item);
  const gearSpecies = getAllSpecies(pack).find((species) => species.partnerSkillId === skill?.id);

  return (
    <>
      {item.effects && (
        <Card title={t('skills.effectsTitle')}>
          <EffectList effects={item.effects} />
        </Card>
      )}
      {skill && (
        <Card title={t(`skills.kindTitles.${skill.kind}`)}>
          <SkillRow skill={skill} />
          {gearSpecies && (
            <CreatureRow creature={gearSpecies} subtitle={getNumberLabel(t, gearSpecies)} />
          )}
        </Card>
      )}
    </>
  );
}
