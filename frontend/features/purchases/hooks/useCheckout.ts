import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ProductId } from '../../../services/billing';
import { isCurrentSession, type Session } from '../../account/sessionStore';
import { buyProduct, restorePurchases } from '../purchaseFlow';
import { useStoreSheetStore } from '../storeSheetStore';

const CHECKOUT_MUTATION_KEY = ['checkout'];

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
  const queryClient = useQueryClient();
  // Unlike `isPending`, this includes an action started before the sheet was reopened.
  const isAnyActionRunning = useIsMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
  const { mutate, variables, isPending } = useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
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

  function runAction(action: CheckoutAction): void {
    // The buttons are disabled only on the next render, which a second tap can precede.
    if (queryClient.isMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) === 0) {
      mutate(action);
    }
  }

  return {
    runAction,
    runningAction: isPending ? variables : undefined,
    isDisabled: isAnyActionRunning || isOffline,
  };
}
