import AppText from '../../../components/AppText';
import type { Skill } from '../../../data/schema/skill';
import { useWordingContext } from '../hooks/useWordingContext';
import { summarizeSkill } from '../skillSummary';

type Props = {
  skill: Skill;
};

export default function SkillSummary({ skill }: Props) {
  const context = useWordingContext();

  return (
    <AppText variant="small" color="textMuted" numberOfLines={3}>
      {summarizeSkill(context, skill)}
    </AppText>
  );
}
