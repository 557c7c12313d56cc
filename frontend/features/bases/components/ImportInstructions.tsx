import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import type { ToneName } from '../../../constants/theme';

const CONVERT_COMMAND = 'npm run save:convert -- WORLD_DIRECTORY --output save.json';

export default function ImportInstructions() {
  const { t } = useTranslation();

  function renderStep(step: 'convert' | 'transfer' | 'review', icon: IconName, tone: ToneName) {
    return (
      <ListRow
        title={t(`saveImport.steps.${step}.title`)}
        subtitle={t(`saveImport.steps.${step}.message`)}
        leading={<IconWell icon={icon} tone={tone} />}
      />
    );
  }

  return (
    <Card title={t('saveImport.steps.title')}>
      {renderStep('convert', 'desktop', 'Dark')}
      <Notice icon="terminal" message={CONVERT_COMMAND} />
      {renderStep('transfer', 'phone-portrait', 'Water')}
      {renderStep('review', 'eye', 'Leaf')}
    </Card>
  );
}
