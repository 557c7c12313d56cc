import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import WrapRow from '../../../components/WrapRow';
import { useActivePackStore } from '../activePackStore';
import UpdateButton from './UpdateButton';
import UpdateStatus from './UpdateStatus';

export default function GameDataCard() {
  const { t } = useTranslation();
  const { pack, installedAt } = useActivePackStore();
  const { version, gamePatch } = pack.getTable('manifest');
  const origin = installedAt
    ? t('dataUpdate.installedOn', { date: new Date(installedAt) })
    : t('dataUpdate.bundled');

  return (
    <Card title={t('dataUpdate.title')}>
      <ListRow
        leading={<IconWell icon="library" tone="Leaf" />}
        title={t('dataUpdate.version', { version })}
        subtitle={
          <WrapRow>
            <Badge tone="Leaf" label={t('dataUpdate.gamePatch', { gamePatch })} />
            <Badge label={origin} />
          </WrapRow>
        }
      />
      <UpdateStatus />
      <UpdateButton />
    </Card>
  );
}
