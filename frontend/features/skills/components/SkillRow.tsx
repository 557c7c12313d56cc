import ListRow, { type ListRowProps } from '../../../components/ListRow';
import TonedPortrait from '../../../components/TonedPortrait';
import { useActivePack } from '../../../context/PackContext';
import type { Skill } from '../../../data/schema/skill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getSkillAppearance } from '../skillAppearance';
import SkillSummary from './SkillSummary';

type Props = Partial<ListRowProps> & {
  skill: Skill;
};

/** A row with a skill's glyph, name and summary. By default it opens the skill's detail screen. */
export default function SkillRow({ skill, ...rowProps }: Props) {
  const { texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(skill)}
      subtitle={<SkillSummary skill={skill} />}
      leading={<TonedPortrait {...getSkillAppearance(skill)} />}
      onPress={() => navigation.push('SkillDetail', { skillId: skill.id })}
      {...rowProps}
    />
  );
}
