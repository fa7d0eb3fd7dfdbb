import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../controls/TextField';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

const MAX_ROW_COUNT = 30;
const MIN_SEARCHABLE_ITEM_COUNT = 8;

/** A list for a `Sheet`, which does not virtualise. A name filter reaches the items past the first rows. */
export function SearchableSection<Item extends { name: string }>({
  items,
  renderRow,
}: {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [nameFilter, setNameFilter] = useState('');
  const isSearchable = items.length >= MIN_SEARCHABLE_ITEM_COUNT || nameFilter !== '';
  const searchText = nameFilter.trim().toLowerCase();
  const matches = items.filter(({ name }) => name.toLowerCase().includes(searchText));
  const rows = matches.slice(0, MAX_ROW_COUNT).map(renderRow);

  return (
    <>
      {isSearchable && (
        <TextField
          label={t('common.findByName')}
          hint={t('common.rowCount', { rowCount: rows.length, itemCount: items.length })}
          value={nameFilter}
          autoCorrect={false}
          onChangeText={setNameFilter}
        />
      )}
      <ListSection>{rows.length > 0 ? rows : <ListRow title={t('common.noMatch')} />}</ListSection>
    </>
  );
}
