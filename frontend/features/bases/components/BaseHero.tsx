import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import IconButton from '../../../components/IconButton';
import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import Portrait from '../../../components/Portrait';
import { BASE_GLYPH } from '../../../constants/glyphs/baseGlyphs';
import { useTheme } from '../../../context/ThemeContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Base, World } from '../basesState';
import { deleteBase, renameBase } from '../basesStore';
import type { BaseAnalysis } from '../workCoverage';
import NameSheet from './NameSheet';

type Props = {
  world: World;
  base: Base;
  analysis: BaseAnalysis;
};

/** The top of the base screen. It also puts the rename and delete buttons in the header. */
export default function BaseHero({ world, base, analysis }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);

  useLayoutEffect(() => {
    async function confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('bases.deleteTitle', { name: base.name }),
        message: t('bases.base.deleteMessage'),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) {
        navigation.popTo('Bases');
        deleteBase(base.id);
        showToast({ message: t('bases.deleted', { name: base.name }) });
      }
    }

    navigation.setOptions({
      headerRight: () => (
        <View style={styles.headerButtons}>
          <IconButton
            icon="create-outline"
            label={t('bases.base.rename')}
            onPress={() => setIsRenaming(true)}
          />
          <IconButton
            icon="trash-outline"
            label={t('bases.base.delete')}
            onPress={confirmDeletion}
          />
        </View>
      ),
    });
    // An import in another tab can replace the base while this screen stays in its stack.
    return () => navigation.setOptions({ headerRight: undefined });
  }, [base, navigation, t]);

  return (
    <>
      <DetailHero
        tone="Leaf"
        portrait={
          <Portrait
            glyph={BASE_GLYPH}
            tone={{ ...tones.Leaf, surface: colors.surface }}
            size={HERO_PORTRAIT_SIZE}
          />
        }
        overline={world.name}
        title={base.name}
      >
        <Badge
          tone="plain"
          icon="paw"
          label={t('bases.workerCount', { count: analysis.workerCount })}
        />
        <Badge tone="plain" icon="restaurant" label={t('bases.food', { amount: analysis.food })} />
      </DetailHero>
      {isRenaming && (
        <NameSheet
          title={t('bases.base.rename')}
          initialName={base.name}
          onSubmit={(name) => renameBase(base.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
});
