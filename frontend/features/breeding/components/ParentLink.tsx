import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import type { Gender } from '../../../constants/game';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { joinDetails } from '../../../utils/joinDetails';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import { useIsDone } from '../../progress/progressStore';

type Props = {
  speciesId: string;
  gender?: Gender;
};

export default function ParentLink({ speciesId, gender }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const isCaught = useIsDone('creature', speciesId);
  const isStacked = useIsNarrowScreen();
  const align = isStacked ? 'center' : undefined;
  const species = getRecord(pack, 'creatures', speciesId);
  const caption = joinDetails(
    gender && t(`catalog.genders.${gender}`),
    isCaught && t('progress.done.creature'),
  );

  return (
    <Touchable
      onPress={() => navigation.push('CreatureDetail', { creatureId: speciesId })}
      style={[styles.link, !isStacked && styles.row]}
    >
      <CreaturePortrait creature={species} size={36} />
      <View style={styles.labels}>
        <AppText variant="smallBold" align={align}>
          {texts.getName(species)}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" align={align} color={isCaught ? 'success' : 'textMuted'}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, alignSelf: 'stretch', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  row: { flexDirection: 'row', gap: SPACING.sm },
  labels: { flexShrink: 1, maxWidth: '100%' },
});
