import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SectionHeader from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import type { Skill } from '../../../data/schema/skill';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import GameDescription from '../../catalog/components/GameDescription';
import ActiveSkillCard from './ActiveSkillCard';
import EffectList from './EffectList';
import PartnerSkillCard from './PartnerSkillCard';
import SkillHero from './SkillHero';
import SkillItemCard from './SkillItemCard';

type Props = {
  skill: Skill;
  holderCount: number;
};

/** Everything on the detail screen above the list of creatures. */
export default function SkillOverview({ skill, holderCount }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();

  return (
    <View style={styles.overview}>
      <SkillHero skill={skill} />
      {skill.kind === 'active' && <ActiveSkillCard skill={skill} />}
      {skill.kind === 'partner' && <PartnerSkillCard skill={skill} />}
      {skill.kind === 'passive' && (
        <Card title={t('skills.effectsTitle')}>
          <EffectList effects={skill.effects} />
        </Card>
      )}
      <GameDescription record={skill} />
      <SkillItemCard skill={skill} />
      {holderCount > 0 ? (
        <SectionHeader title={t('skills.holders.title')} accessory={formatNumber(holderCount)} />
      ) : (
        <Card title={t('skills.holders.title')}>
          <AppText color="textMuted">
            {t(`skills.holders.none.${skill.kind === 'passive' ? 'passive' : 'active'}`)}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
