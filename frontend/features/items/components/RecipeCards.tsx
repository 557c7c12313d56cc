import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import { BORDER_WIDTH } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Recipe } from '../../../data/schema/item';
import PreviewCard from '../../catalog/components/PreviewCard';
import StructureRow from '../../catalog/components/StructureRow';
import MaterialCalculator from './MaterialCalculator';
import UnlockCard from './UnlockCard';

type Props = {
  /** The alternative recipes of one item. */
  recipes: readonly Recipe[];
};

export default function RecipeCards({ recipes }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [selectedRecipeId, setSelectedRecipeId] = useState<string>();
  const recipe = recipes.find(({ id }) => id === selectedRecipeId) ?? recipes[0];

  if (!recipe) {
    return null;
  }
  const hasAlternatives = recipes.length > 1;
  const position = { number: recipes.indexOf(recipe) + 1, total: recipes.length };

  // Alternative recipes differ in their first ingredient.
  function getRecipeLabel({ ingredients: [ingredient] }: Recipe): string {
    return ingredient
      ? texts.getName(getRecord(pack, 'items', ingredient.itemId))
      : t('items.recipe');
  }

  return (
    <>
      <MaterialCalculator
        title={hasAlternatives ? t('items.numberedRecipe', position) : t('items.recipe')}
        target={recipe}
      >
        {hasAlternatives && (
          <View style={styles.alternatives}>
            <ChipBar>
              {recipes.map((option) => (
                <Chip
                  key={option.id}
                  role="radio"
                  label={getRecipeLabel(option)}
                  isSelected={option === recipe}
                  onPress={() => setSelectedRecipeId(option.id)}
                />
              ))}
            </ChipBar>
          </View>
        )}
      </MaterialCalculator>
      <UnlockCard techId={recipe.techId} schematicItemId={recipe.schematicItemId} />
      <PreviewCard
        title={t('items.craftedAt')}
        rows={recipe.workbenchIds.map((id) => ({ record: getRecord(pack, 'structures', id) }))}
        renderRow={({ record }) => <StructureRow structure={record} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the scrolling chips inside the border of the card.
  alternatives: { marginHorizontal: BORDER_WIDTH },
});
