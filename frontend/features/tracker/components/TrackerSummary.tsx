import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SectionHeader from '../../../components/SectionHeader';
import TextLink from '../../../components/TextLink';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ProgressKind } from '../../progress/progress';
import CategoriesCard from './CategoriesCard';
import CompletionCard from './CompletionCard';

type Props = {
  selectedKind: ProgressKind;
  onSelectKind: (kind: ProgressKind) => void;
};

/** Everything above the list of missing records. */
export default function TrackerSummary({ selectedKind, onSelectKind }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const breedNowLink = (
    <TextLink label={t('screens.BreedNow')} onPress={() => navigation.navigate('BreedNow')} />
  );

  return (
    <View style={styles.summary}>
      <CompletionCard />
      <CategoriesCard selectedKind={selectedKind} onSelect={onSelectKind} />
      <SectionHeader
        title={t('tracker.missing')}
        accessory={
          selectedKind === 'creature' ? breedNowLink : t(`tracker.categories.${selectedKind}`)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.sm },
});
