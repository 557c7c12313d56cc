import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import type { Encounter } from '../../../data/schema/encounter';
import { useProgressStore } from '../../progress/progressStore';
import { suggestTeam } from '../counters';
import { useTeam } from '../hooks/useTeam';
import { getMatchup, rateTeam } from '../matchup';
import { MAX_TEAM_SIZE } from '../teamsState';
import TeamMemberRow from './TeamMemberRow';
import TeamPickerSheet from './TeamPickerSheet';
import TeamSuggestionSheet from './TeamSuggestionSheet';

const VERDICT_TONES = { strong: 'success', even: 'muted', weak: 'warning' } as const;

type Props = {
  encounter: Encounter;
  /** The boss of `encounter` whose matchups are shown. */
  boss: Creature;
};

export default function TeamCard({ encounter, boss }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const catchRecords = useProgressStore((progress) => progress.creature);
  const { members, freeSlotCount, removeMember, replaceMembers } = useTeam(encounter.id);
  const [openSheet, setOpenSheet] = useState<'picker' | 'suggestion'>();
  const closeSheet = () => setOpenSheet(undefined);
  const suggestedTeam = useMemo(
    () => suggestTeam(pack, encounter, catchRecords),
    [pack, encounter, catchRecords],
  );
  const hasCaughtSpecies = suggestedTeam.length > 0;

  const { elementChart } = pack.getTable('rules');
  const rows = members.map((member) => ({
    ...member,
    matchup: getMatchup(elementChart, member.species, boss),
  }));
  const verdict = rateTeam(rows.map(({ matchup }) => matchup));

  return (
    <Card
      title={t('bossTeam.team.title')}
      accessory={t('tracker.fraction', { done: members.length, total: MAX_TEAM_SIZE })}
    >
      {members.length > 0 ? (
        <Notice
          tone={VERDICT_TONES[verdict]}
          title={t(`bossTeam.verdicts.${verdict}.title`)}
          message={t(`bossTeam.verdicts.${verdict}.message`)}
        />
      ) : (
        <AppText color="textMuted">
          {hasCaughtSpecies ? t('bossTeam.team.empty') : t('catches.none.message')}
        </AppText>
      )}
      <ButtonRow>
        <Button
          icon="sparkles"
          label={t('bossTeam.suggestion.open')}
          isDisabled={!hasCaughtSpecies}
          onPress={() => setOpenSheet('suggestion')}
        />
        {freeSlotCount > 0 && (
          <Button
            variant="secondary"
            icon="add"
            label={t('catches.add')}
            onPress={() => setOpenSheet('picker')}
          />
        )}
      </ButtonRow>
      {rows.map(({ slotIndex, species, matchup }) => (
        <TeamMemberRow
          key={slotIndex}
          species={species}
          matchup={matchup}
          onRemove={() => removeMember(slotIndex)}
        />
      ))}
      {openSheet === 'picker' && (
        <TeamPickerSheet encounter={encounter} boss={boss} onClose={closeSheet} />
      )}
      {openSheet === 'suggestion' && (
        <TeamSuggestionSheet
          suggestedTeam={suggestedTeam}
          onAccept={replaceMembers}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
