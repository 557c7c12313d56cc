import { useTranslation } from 'react-i18next';

import Sheet from '../../../components/Sheet';
import SignInForm from '../../account/components/SignInForm';
import { useSession } from '../../account/sessionStore';
import { closeStoreSheet, useStoreSheetStore } from '../storeSheetStore';
import OutcomeNotice from './OutcomeNotice';
import StoreOffers from './StoreOffers';

export default function StoreSheet() {
  const { t } = useTranslation();
  const { isOpen, outcome } = useStoreSheetStore();
  const session = useSession();

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet
      title={t('store.title')}
      onClose={closeStoreSheet}
      footer={outcome && outcome !== 'cancelled' && <OutcomeNotice outcome={outcome} />}
    >
      {session ? <StoreOffers session={session} /> : <SignInForm title={t('store.signInFirst')} />}
    </Sheet>
  );
}
