import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ProductId } from '../../../services/billing';
import type { Session } from '../../account/sessionStore';
import { buyProduct, type PurchaseOutcome, restorePurchases } from '../purchaseFlow';

/** The product to buy, or a restore. */
type CheckoutAction = ProductId | 'restore';

export type Checkout = {
  runAction: (action: CheckoutAction) => void;
  runningAction?: CheckoutAction;
  /** The result of the last action. */
  outcome?: PurchaseOutcome;
  /** True while an action runs or the device is offline. */
  isDisabled: boolean;
};

export function useCheckout(session: Session): Checkout {
  const services = useServices();
  const isOffline = useIsOffline();
  const { mutate, variables, data, isPending } = useMutation({
    mutationFn: (action: CheckoutAction) =>
      action === 'restore'
        ? restorePurchases(services, session)
        : buyProduct(services, session, action),
  });

  return {
    runAction: mutate,
    runningAction: isPending ? variables : undefined,
    outcome: data,
    isDisabled: isPending || isOffline,
  };
}
