import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import Card from '../../../../components/Card';
import Notice from '../../../../components/Notice';
import { useActivePack } from '../../../../context/PackContext';
import type { Creature } from '../../../../data/schema/creature';
import { useBreedingStore } from '../../breedingStore';
import { MAX_CHAIN_STEP_COUNT } from '../../chainSearch';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { useCaughtIds } from '../../hooks/useCaughtIds';
import { findRestriction } from '../../parentPairs';
import OpenIndexButton from '../OpenIndexButton';
import RestrictionNotice from '../RestrictionNotice';
import CatchSuggestions from './CatchSuggestions';
import WildSpeciesRow from './WildSpeciesRow';

type Props = {
  target: Creature;
  ownedIds: readonly string[];
  isCaughtOnly: boolean;
};

/** Says why there is no chain, and what would open one. */
export default function NoChainState({ target, ownedIds, isCaughtOnly }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const reason = useCaughtIds().size === 0 && isCaughtOnly ? 'nothingCaught' : 'tooLong';
  const restriction = findRestriction(useBreedingTable(), target.id);

  if (restriction) {
    return (
      <>
        <RestrictionNotice species={target} />
        {target.minWildLevel !== undefined && (
          <Card>
            <WildSpeciesRow speciesId={target.id} />
          </Card>
        )}
      </>
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t(`chains.${reason}.title`, { limit: MAX_CHAIN_STEP_COUNT })}
        message={t(`chains.${reason}.message`, { name: texts.getName(target) })}
      />
      <CatchSuggestions targetId={target.id} ownedIds={ownedIds} />
      <ButtonRow>
        {reason === 'nothingCaught' && <OpenIndexButton />}
        {isCaughtOnly && (
          <Button
            label={t('chains.allowWild')}
            onPress={() => useBreedingStore.setState({ isCaughtOnly: false })}
          />
        )}
      </ButtonRow>
    </>
  );
}
