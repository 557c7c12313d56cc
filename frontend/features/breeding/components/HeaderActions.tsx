import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import ToolLinks from './ToolLinks';

export default function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);

  return (
    <View style={styles.actions}>
      <IconButton
        icon="bookmarks-outline"
        label={t('screens.SavedChains')}
        onPress={() => navigation.navigate('SavedChains')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('breeding.tools.title')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={t('breeding.tools.title')} onClose={closeMenu}>
          <ToolLinks onNavigate={closeMenu} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
