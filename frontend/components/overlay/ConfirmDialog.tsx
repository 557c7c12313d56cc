import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import { cancelConfirmation, type Confirmation } from './overlayStore';

type Props = {
  confirmation: Confirmation;
};

export default function ConfirmDialog({ confirmation }: Props) {
  const { title, message, confirmLabel, resolve } = confirmation;
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', cancelConfirmation);
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.backdrop}>
        <Card title={title} style={styles.card}>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            <Button label={t('common.cancel')} variant="secondary" onPress={() => resolve(false)} />
            <Button label={confirmLabel} variant="danger" onPress={() => resolve(true)} />
          </ButtonRow>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 400, padding: 20 },
  message: { marginBottom: SPACING.sm },
});
