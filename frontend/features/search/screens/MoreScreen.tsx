import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../../../components/SearchField';
import TabScreen from '../../../components/TabScreen';
import Toolbar from '../../../components/Toolbar';
import Hub from '../components/Hub';
import SearchResults from '../components/SearchResults';
import { useSearchIndexPreload } from '../hooks/useSearchIndexPreload';

export default function MoreScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The field shows a keystroke before the results render.
  const deferredQuery = useDeferredValue(query).trim();
  const clearQuery = useCallback(() => setQuery(''), []);
  useSearchIndexPreload();

  return (
    <TabScreen title={t('screens.More')}>
      <Toolbar>
        <SearchField placeholder={t('search.placeholder')} value={query} onChangeText={setQuery} />
      </Toolbar>
      {deferredQuery === '' ? (
        <Hub />
      ) : (
        <SearchResults query={deferredQuery} onClear={clearQuery} />
      )}
    </TabScreen>
  );
}
