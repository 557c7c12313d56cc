import { useServices } from '../../../context/ServicesContext';
import { AD_PLACEMENTS } from '../../../services/adSlot';
import type { StackParamList } from '../../../types/navigation';
import { useEntitlement } from '../../purchases/entitlementStore';

type Props = {
  routeName: keyof StackParamList;
};

/** Shows the ad slot if the route is a list screen and the user does not have Pro. */
export default function RouteAd({ routeName }: Props) {
  const { AdSlot } = useServices();
  const { pro } = useEntitlement();
  const placement = AD_PLACEMENTS.find((name) => name === routeName);

  if (pro || placement === undefined) {
    return null;
  }
  return <AdSlot placement={placement} />;
}
