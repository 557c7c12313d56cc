import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../components/Button';
import Notice from '../components/Notice';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/theme';
import { dismissStorageProblems, useStorageStatus } from '../storage/storageStatus';

export default function StorageProblemBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { unreadableKeys, unsavedKeys } = useStorageStatus();

  if (unreadableKeys.length === 0 && unsavedKeys.length === 0) {
    return null;
  }
  const problem = unreadableKeys.length > 0 ? 'unreadable' : 'unsaved';

  return (
    <View style={[styles.banner, { top: insets.top + SPACING.sm }]}>
      <Notice
        tone="danger"
        title={t(`storage.${problem}.title`)}
        message={t(`storage.${problem}.message`)}
      >
        <Button variant="secondary" label={t('storage.dismiss')} onPress={dismissStorageProblems} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
  },
});
