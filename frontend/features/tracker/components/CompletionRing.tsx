import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import AppText from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { type Completion, getCompletionPercentage } from '../../progress/completion';

const SIZE = 124;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

type Props = {
  completion: Completion;
};

export default function CompletionRing({ completion }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const percentageText = (getCompletionPercentage(completion) / 100).toLocaleString(i18n.language, {
    style: 'percent',
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const { doneCount, totalCount } = completion;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('tracker.completion')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      aria-valuetext={percentageText}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={colors.surfaceMuted} />
          {doneCount > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors.primaryBorder}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="subtitle" maxFontSizeMultiplier={1}>
        {percentageText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
