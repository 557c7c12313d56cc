import { useTranslation } from 'react-i18next';

import StoreOffers from './StoreOffers';
import Sheet from '../../../components/Sheet';
import SignInForm from '../../account/components/SignInForm';
import { useSession } from '../../account/sessionStore';
import { closeStoreSheet, useStoreSheetStore } from '../storeSheetStore';

export default function StoreSheet() {
  const { t } = useTranslation();
  const isOpen = useStoreSheetStore((state) => state.isOpen);
  const session = useSession();

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet title={t('store.title')} onClose={closeStoreSheet}>
      {session ? <StoreOffers session={session} /> : <SignInForm title={t('store.signInFirst')} />}
    </Sheet>
  );
}
