import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import WrapRow from '../../../../components/WrapRow';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { joinDetails } from '../../../../utils/joinDetails';
import GenderBadge from '../../../roster/components/GenderBadge';
import PassiveLink from '../../../roster/components/PassiveLink';
import { getExtraLimitLabel, listMinIvLabels } from '../../planLabels';
import { getFixedGender, type PlanStep } from '../../planner/plan';

type Props = {
  keep: PlanStep['keep'];
  /** The step that breeds the child's future mate, if that mate is not in the roster. */
  mateStepIndex: number | undefined;
};

export default function KeepConditions({ keep, mateStepIndex = 0 }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fixedGender = getFixedGender(keep.gender);
  const details = joinDetails(
    getExtraLimitLabel(t, keep),
    keep.gender === 'any' && t('planner.keep.anyGender'),
    keep.gender === 'opposite' && t('planner.keep.oppositeGender', { number: mateStepIndex + 1 }),
  );

  return (
    <View style={[styles.box, { borderColor: colors.primaryBorder }]}>
      <AppText variant="smallBold">{t('planner.keep.title')}</AppText>
      <WrapRow>
        {keep.passiveIds.map((passiveId) => (
          <PassiveLink key={passiveId} passiveId={passiveId} />
        ))}
        {listMinIvLabels(t, keep.minIvs).map(({ stat, label }) => (
          <Badge key={stat} icon="stats-chart" tone="Ice" label={label} />
        ))}
        {fixedGender && <GenderBadge gender={fixedGender} />}
      </WrapRow>
      {details !== '' && (
        <AppText variant="small" color="textMuted">
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
