import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';

type Props = {
  onRetry: () => void;
};

export default function CrashScreen({ onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="bandage"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
