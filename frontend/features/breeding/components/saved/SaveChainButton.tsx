import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { showToast } from '../../../../components/overlay/overlayStore';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { type ChainContent, MAX_SAVED_CHAIN_COUNT } from '../../savedChain';
import { saveChain } from '../../savedChainStore';
import NoteSheet from './NoteSheet';

type Props = {
  content: ChainContent;
};

export default function SaveChainButton({ content }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSubmit(note: string) {
    if (!saveChain({ ...content, id: randomUUID(), note })) {
      showToast({
        tone: 'danger',
        message: t('chains.saved.full', { limit: MAX_SAVED_CHAIN_COUNT }),
      });
      return;
    }
    setIsSheetOpen(false);
    showToast({
      message: t('chains.saved.added'),
      action: {
        label: t('screens.SavedChains'),
        onPress: () => navigation.navigate('SavedChains'),
      },
    });
  }

  return (
    <>
      <Button icon="bookmark" label={t('chains.save')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <NoteSheet
          title={t('chains.save')}
          onSubmit={handleSubmit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
