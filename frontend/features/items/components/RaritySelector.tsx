import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { Item } from '../../../data/schema/item';
import ItemIcon from '../../catalog/components/ItemIcon';
import { getRarityLabel } from '../../catalog/itemLabels';
import { findRarityVariants } from '../../catalog/itemRarity';

type Props = {
  item: Item;
  onSelect: (item: Item) => void;
};

/** Switches between the rarities of one piece of equipment. It renders nothing for other items. */
export default function RaritySelector({ item, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pack, texts } = useActivePack();
  const variants = findRarityVariants(pack.getTable('items'), texts, item);
  const selectedColors = { backgroundColor: colors.surface, borderColor: colors.primaryBorder };

  if (variants.length < 2) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('creatures.filters.rarity')} style={styles.options}>
      {variants.map((variant) => (
        <Touchable
          key={variant.id}
          role="radio"
          aria-checked={variant === item}
          onPress={() => onSelect(variant)}
          style={[styles.option, variant === item && selectedColors]}
        >
          <ItemIcon item={variant} size={36} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.3}
            color={variant === item ? 'text' : 'textMuted'}
          >
            {getRarityLabel(t, variant)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  option: {
    flexGrow: 1,
    // An option that wraps onto a line of its own does not fill that line.
    maxWidth: '40%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
