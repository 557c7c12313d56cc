import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Skill } from '../../../data/schema/skill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

type Props = Partial<ListRowProps> & {
  skill: Skill;
};

export default function SkillRow({ skill, ...rowProps }: Props) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(skill)}
      onPress={() => navigation.push('SkillDetail', { skillId: skill.id })}
      {...rowProps}
    />
  );
}
