import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import TextLink from '../../../components/TextLink';
import RecordListSheet, { type RecordList, type RecordRow } from './RecordListSheet';

const PREVIEW_ROW_COUNT = 5;

type Props<Row> = RecordList<Row>;

/** The first rows of a list, with a link to all of them. It renders nothing for an empty list. */
export default function PreviewCard<Row extends RecordRow>({ title, rows, renderRow }: Props<Row>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card
      title={title}
      accessory={
        rows.length > PREVIEW_ROW_COUNT && (
          <TextLink
            label={t('items.seeAll', { total: rows.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row, index) => (
        <View key={index}>{renderRow(row)}</View>
      ))}
      {isSheetOpen && (
        <RecordListSheet
          title={title}
          rows={rows}
          renderRow={renderRow}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
