import { useTranslation } from 'react-i18next';

import type { Player } from '../../../api/gameServerSchemas';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import type { ToneName } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { getPlayerName } from '../serverLabels';

const HIGH_PING_MS = 100;
const CRITICAL_PING_MS = 250;

type Avatar = { icon: IconName; tone: ToneName };

const DEFAULT_AVATAR: Avatar = { icon: 'person', tone: 'Normal' };
const PLATFORM_AVATARS: readonly (Avatar & { userIdPrefix: string })[] = [
  { userIdPrefix: 'steam_', icon: 'logo-steam', tone: 'Dark' },
  { userIdPrefix: 'gdk_', icon: 'logo-xbox', tone: 'Leaf' },
  { userIdPrefix: 'ps5_', icon: 'logo-playstation', tone: 'Water' },
];

type Props = {
  player: Player;
  onPress: (() => void) | undefined;
};

function getAvatar(userId: string): Avatar {
  const avatar = PLATFORM_AVATARS.find(({ userIdPrefix }) => userId.startsWith(userIdPrefix));
  return avatar ?? DEFAULT_AVATAR;
}

function getPingTone(pingMs: number): ToneName {
  if (pingMs >= CRITICAL_PING_MS) {
    return 'danger';
  }
  return pingMs >= HIGH_PING_MS ? 'warning' : 'success';
}

export default function PlayerRow({ player, onPress }: Props) {
  const { t } = useTranslation();
  const { userId, playerId, level, ping } = player;
  const { icon, tone } = getAvatar(userId);

  return (
    <ListRow
      leading={<IconWell icon={icon} tone={tone} />}
      title={getPlayerName(player)}
      subtitle={
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {joinDetails(
            level !== undefined && t('common.level', { level }),
            playerId ?? t('servers.players.joining'),
          )}
        </AppText>
      }
      value={
        ping !== undefined && (
          <Badge
            tone={getPingTone(ping)}
            label={t('servers.players.ping', { ping: Math.round(ping) })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
