import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import DetailHero, { HERO_PORTRAIT_SIZE } from '../../../components/DetailHero';
import NotFoundScreen from '../../../components/NotFoundScreen';
import Notice from '../../../components/Notice';
import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import { openBreeding } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import { restoreChainInputs } from '../breedingStore';
import ChainSteps from '../components/chain/ChainSteps';
import PlanSteps from '../components/plan/PlanSteps';
import ChainNote from '../components/saved/ChainNote';
import { useBreedingTable, useSpecies } from '../hooks/useBreedingTable';
import { isChainOutdated } from '../savedChain';
import { deleteChain, useSavedChainStore } from '../savedChainStore';

export default function SavedChainDetailScreen({
  navigation,
  route,
}: ScreenProps<'SavedChainDetail'>) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const breedingTable = useBreedingTable();
  const { chainId } = route.params;
  const chain = useSavedChainStore(({ chains }) => chains.find(({ id }) => id === chainId));
  const target = useSpecies(chain?.targetId);

  if (!chain || !target) {
    return <NotFoundScreen />;
  }
  const isOutdated = isChainOutdated(breedingTable, chain.steps);

  const planAgain = () => {
    restoreChainInputs(pack, chain);
    openBreeding(navigation, { mode: 'chain', creatureId: target.id });
  };

  const confirmDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('chains.saved.deleteTitle'),
      message: t('chains.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      navigation.goBack();
      deleteChain(chainId);
      showToast({ message: t('chains.saved.deleted') });
    }
  };

  return (
    <ScrollContent>
      <DetailHero
        tone={target.elements[0] ?? 'Normal'}
        portrait={<CreaturePortrait creature={target} size={HERO_PORTRAIT_SIZE} isOnElementColor />}
        overline={t('screens.SavedChainDetail')}
        title={texts.getName(target)}
      >
        <Badge tone="plain" label={t('chains.stepCount', { count: chain.steps.length })} />
      </DetailHero>
      {isOutdated && (
        <Notice tone="warning" message={t('chains.saved.outdatedMessage')}>
          <Button icon="refresh" label={t('chains.saved.planAgain')} onPress={planAgain} />
        </Notice>
      )}
      <ChainNote chain={chain} />
      {chain.kind === 'plan' ? (
        <PlanSteps steps={chain.steps} />
      ) : (
        <ChainSteps steps={chain.steps} />
      )}
      <ButtonRow>
        <Button variant="danger" icon="trash" label={t('common.delete')} onPress={confirmDelete} />
        {!isOutdated && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('chains.saved.planAgain')}
            onPress={planAgain}
          />
        )}
      </ButtonRow>
    </ScrollContent>
  );
}
