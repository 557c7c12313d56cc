import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import WrapRow from '../../../components/WrapRow';
import { WORK_TYPES } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { joinDetails } from '../../../utils/joinDetails';
import WorkIcon from '../../catalog/components/WorkIcon';

type Props = {
  creature: Creature;
};

/** An icon and a level for each work type of a creature. */
export default function WorkLevels({ creature }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();

  return (
    <WrapRow>
      {WORK_TYPES.filter((workType) => workType in creature.work).map((workType) => {
        const level = creature.work[workType];
        return (
          <View
            key={workType}
            role="img"
            aria-label={joinDetails(texts.getWorkName(workType), t('common.level', { level }))}
            style={styles.level}
          >
            <WorkIcon workType={workType} size={20} />
            <AppText variant="captionBold" color="textMuted">
              {level}
            </AppText>
          </View>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
