import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useButtonColors } from '../../../components/useButtonColors';
import { BORDER_WIDTH, BUTTON_EDGE_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { usePlayerLevel } from '../playerLevelStore';
import PlayerLevelSheet from './PlayerLevelSheet';

export default function PlayerLevelPicker() {
  const { t } = useTranslation();
  const { color, ...surfaceColors } = useButtonColors('primary');
  const playerLevel = usePlayerLevel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.button, surfaceColors]}>
        <AppText variant="captionBold" color="onPrimary" align="center">
          {t('technology.yourLevel')}
        </AppText>
        <View style={styles.value}>
          <AppText variant="subtitle" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {playerLevel}
          </AppText>
          <Icon name="chevron-down" size={16} color={color} />
        </View>
      </Touchable>
      {isSheetOpen && <PlayerLevelSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    maxWidth: '40%',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BUTTON_EDGE_WIDTH,
    borderRadius: RADIUS.control,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
