import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { joinDetails } from '../../../utils/joinDetails';
import { type Individual, IV_STATS } from '../individual';
import PassiveLink from './PassiveLink';

type Props = {
  individual: Individual;
};

/** What tells one individual from another of its species and gender. It goes inside a `WrapRow`. */
export default function IndividualTraits({ individual }: Props) {
  const { t } = useTranslation();
  const { passiveIds, ivs = {}, level } = individual;
  const details = joinDetails(
    level !== undefined && t('common.level', { level }),
    ...IV_STATS.map(
      (stat) =>
        ivs[stat] !== undefined &&
        t('roster.iv', { stat: t(`catalog.stats.${stat}`), value: ivs[stat] }),
    ),
  );

  return (
    <>
      {passiveIds.length === 0 && <Badge label={t('roster.noPassives')} />}
      {passiveIds.map((passiveId) => (
        <PassiveLink key={passiveId} passiveId={passiveId} />
      ))}
      {details !== '' && (
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      )}
    </>
  );
}
