import AppText from '../../../components/AppText';
import ListRow, { type ListRowProps } from '../../../components/ListRow';
import Portrait from '../../../components/Portrait';
import { useTheme } from '../../../context/ThemeContext';
import type { Skill } from '../../../data/schema/skill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWordingContext } from '../hooks/useWordingContext';
import { getSkillAppearance } from '../skillAppearance';
import { summarizeSkill } from '../skillSummary';

type Props = Partial<ListRowProps> & {
  skill: Skill;
};

/** A row with a skill's glyph, name and summary. By default it opens the skill's detail screen. */
export default function SkillRow({ skill, ...rowProps }: Props) {
  const context = useWordingContext();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { glyph, tone } = getSkillAppearance(skill);

  return (
    <ListRow
      title={context.texts.getName(skill)}
      subtitle={
        <AppText variant="small" color="textMuted" numberOfLines={3}>
          {summarizeSkill(context, skill)}
        </AppText>
      }
      leading={<Portrait glyph={glyph} tone={tones[tone]} size={44} />}
      onPress={() => navigation.push('SkillDetail', { skillId: skill.id })}
      {...rowProps}
    />
  );
}
