import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../../api/gameServerSchemas';
import Card from '../../../components/Card';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import type { Server } from '../server';
import PlayerRow from './PlayerRow';
import PlayerSheet from './PlayerSheet';

type Props = {
  server: Server;
  players: readonly Player[];
  maxPlayerCount: number | undefined;
  isDisabled: boolean;
};

export default function PlayersCard({ server, players, maxPlayerCount, isDisabled }: Props) {
  const { t } = useTranslation();
  // Holds the record instead of its id, so that a player who leaves can still be banned.
  const [selectedPlayer, setSelectedPlayer] = useState<Player>();
  const countLabel =
    maxPlayerCount === undefined
      ? String(players.length)
      : t('servers.fraction', { value: players.length, max: maxPlayerCount });

  return (
    <Card title={t('servers.players.title')} accessory={countLabel}>
      {players.length === 0 && (
        <ListRow
          leading={<IconWell icon="moon" />}
          title={t('servers.players.empty.title')}
          subtitle={t('servers.players.empty.message')}
        />
      )}
      {players.map((player) => (
        <PlayerRow
          key={player.userId}
          player={player}
          onPress={isDisabled ? undefined : () => setSelectedPlayer(player)}
        />
      ))}
      {selectedPlayer && (
        <PlayerSheet
          server={server}
          player={selectedPlayer}
          onClose={() => setSelectedPlayer(undefined)}
        />
      )}
    </Card>
  );
}
