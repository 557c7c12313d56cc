import { useTranslation } from 'react-i18next';

import type { ServerInfo, ServerMetrics } from '../../../api/gameServerSchemas';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import StatTile from '../../../components/StatTile';
import TileGrid from '../../../components/TileGrid';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import { formatUptime } from '../serverLabels';

type Props = {
  info: ServerInfo;
  metrics: ServerMetrics;
};

export default function MetricsCard({ info, metrics }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();

  return (
    <Card title={info.servername || undefined}>
      {Boolean(info.description) && (
        <AppText variant="small" color="textMuted">
          {info.description}
        </AppText>
      )}
      <TileGrid>
        {metrics.serverfps !== undefined && (
          <StatTile
            icon={<Icon name="speedometer" size={18} />}
            label={t('servers.console.fps')}
            value={formatNumber(metrics.serverfps)}
          />
        )}
        {metrics.days !== undefined && (
          <StatTile
            icon={<Icon name="sunny" size={18} />}
            label={t('servers.console.day')}
            value={formatNumber(metrics.days)}
          />
        )}
        {metrics.uptime !== undefined && (
          <StatTile
            icon={<Icon name="time" size={18} />}
            label={t('servers.console.uptime')}
            value={formatUptime(t, metrics.uptime)}
          />
        )}
      </TileGrid>
    </Card>
  );
}
