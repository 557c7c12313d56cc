import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useActivePack } from '../../../context/PackContext';
import { type BaseAnalysis, listBaseWarnings } from '../workCoverage';

type Props = {
  analysis: BaseAnalysis;
};

export default function BaseWarnings({ analysis }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const limit = pack.getTable('rules').maxBaseWorkerCount;
  const workTypes = analysis.uncoveredWorkTypes.map(texts.getWorkName).join(', ');

  return listBaseWarnings(analysis, limit).map((warning) => (
    <Notice
      key={warning}
      tone={warning === 'tooManyWorkers' ? 'danger' : 'warning'}
      message={t(`bases.warnings.${warning}`, { limit, workTypes })}
    />
  ));
}
