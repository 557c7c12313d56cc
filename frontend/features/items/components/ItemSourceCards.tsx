import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useActivePack } from '../../../context/PackContext';
import { getResourceItemIds } from '../../../data/resources';
import type { Item } from '../../../data/schema/item';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import { joinDetails } from '../../../utils/joinDetails';
import CreatureRow from '../../catalog/components/CreatureRow';
import PreviewCard from '../../catalog/components/PreviewCard';
import { findFormQualifier, getDropSummary, getNumberLabel } from '../../catalog/creatureLabels';
import { findDropSources, findOffers, findRanchProducers, findRecipes } from '../itemSources';
import OfferCard from './OfferCard';
import RecipeCards from './RecipeCards';

type Props = {
  item: Item;
};

/** Every known way to obtain an item: recipes, ranches, drops and merchants. */
export default function ItemSourceCards({ item }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { formatPercent } = useNumberFormat();
  const recipes = findRecipes(pack, item.id);
  const ranchProducers = findRanchProducers(pack, item.id);
  const dropSources = findDropSources(pack, item.id);
  const offers = findOffers(pack, item.id);
  const sourceCount = recipes.length + ranchProducers.length + dropSources.length + offers.length;

  if (sourceCount === 0 && !getResourceItemIds(pack).has(item.id)) {
    return <Notice icon="compass" message={t('items.noSource')} />;
  }
  return (
    <>
      <RecipeCards recipes={recipes} />
      <PreviewCard
        title={t('items.ranchProducers')}
        rows={ranchProducers.map((record) => ({ record }))}
        renderRow={({ record }) => (
          <CreatureRow creature={record} subtitle={getNumberLabel(t, record)} />
        )}
      />
      <PreviewCard
        title={t('items.droppedBy')}
        rows={dropSources}
        renderRow={({ record, drop }) => (
          <CreatureRow
            creature={record}
            subtitle={joinDetails(getDropSummary(t, drop), findFormQualifier(t, pack, record))}
            value={formatPercent(drop.rate)}
          />
        )}
      />
      {offers.map((offer, index) => (
        <OfferCard key={index} offer={offer} />
      ))}
    </>
  );
}
