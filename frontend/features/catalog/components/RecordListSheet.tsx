import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import NoResults from '../../../components/NoResults';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import Toolbar from '../../../components/Toolbar';
import VirtualList from '../../../components/VirtualList';
import { useActivePack } from '../../../context/PackContext';
import type { NamedRecord } from '../../../data/gameTexts';
import { searchByName } from '../../../data/nameSearch';

/** The search matches the name of `record`. */
export type RecordRow = { record: NamedRecord };

export type RecordList<Row> = {
  title: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
};

type Props<Row> = RecordList<Row> & {
  onClose: () => void;
};

export default function RecordListSheet<Row extends RecordRow>({
  title,
  rows,
  renderRow,
  onClose,
}: Props<Row>) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const [query, setQuery] = useState('');
  const namedRows = useMemo(
    () => rows.map((row) => ({ row, nameKey: row.record.nameKey })),
    [rows],
  );

  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t('items.searchByName')} value={query} onChangeText={setQuery} />
      </Toolbar>
      <VirtualList
        data={searchByName(namedRows, texts, query)}
        scrollResetKey={query}
        renderItem={({ item }) => renderRow(item.row)}
        ListEmptyComponent={<NoResults onReset={() => setQuery('')} />}
      />
    </Sheet>
  );
}
