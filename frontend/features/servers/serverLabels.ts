import type { TFunction } from 'i18next';

import type { Player } from '../../api/gameServerSchemas';

/** A player who is still in character creation can have an empty `name`. */
export function getPlayerName({ name, accountName, userId }: Player): string {
  return name.trim() || accountName || userId;
}

export function formatUptime(t: TFunction, uptimeSeconds: number): string {
  const minutes = Math.floor(uptimeSeconds / 60) % 60;
  const hours = Math.floor(uptimeSeconds / 3600) % 24;
  const days = Math.floor(uptimeSeconds / 86_400);
  if (days > 0) {
    return t('servers.duration.daysHours', { days, hours });
  }
  if (hours > 0) {
    return t('servers.duration.hoursMinutes', { hours, minutes });
  }
  return t('servers.duration.minutes', { minutes });
}

export function formatDelay(t: TFunction, delaySeconds: number): string {
  return delaySeconds % 60 === 0
    ? t('servers.duration.minutes', { minutes: delaySeconds / 60 })
    : t('servers.duration.seconds', { seconds: delaySeconds });
}
