import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ProductId } from '../../../services/billing';
import { isCurrentSession, type Session } from '../../account/sessionStore';
import { buyProduct, restorePurchases } from '../purchaseFlow';
import { useStoreSheetStore } from '../storeSheetStore';

/** The product to buy, or a restore. */
type CheckoutAction = ProductId | 'restore';

export type Checkout = {
  runAction: (action: CheckoutAction) => void;
  runningAction?: CheckoutAction;
  /** True while an action runs or the device is offline. */
  isDisabled: boolean;
};

export function useCheckout(session: Session): Checkout {
  const services = useServices();
  const isOffline = useIsOffline();
  const { mutate, variables, isPending } = useMutation({
    mutationFn: (action: CheckoutAction) =>
      action === 'restore'
        ? restorePurchases(services, session)
        : buyProduct(services, session, action),
    onMutate: () => useStoreSheetStore.setState({ outcome: undefined }),
    onSuccess: (outcome) => {
      // If the session expired meanwhile, the sign-in form explains what happened.
      if (isCurrentSession(session)) {
        useStoreSheetStore.setState({ outcome });
      }
    },
  });

  return {
    runAction: mutate,
    runningAction: isPending ? variables : undefined,
    isDisabled: isPending || isOffline,
  };
}
