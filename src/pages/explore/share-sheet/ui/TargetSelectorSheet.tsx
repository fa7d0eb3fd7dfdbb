import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSection, SegmentedControl, Sheet, TextField } from '@/shared/ui';
import { TARGET_TYPES, type ShareTarget } from '../model/shareTargets';
import { TARGET_ICONS, TargetRow } from './TargetRow';

/** The sheet does not virtualise its rows. The name filter reaches the older records. */
const MAX_ROW_COUNT = 30;
const MIN_FILTERED_TARGET_COUNT = 8;

interface TargetSelectorSheetProps {
  targets: ShareTarget[];
  onSelect: (targetId: string) => void;
  onClose: () => void;
}

function findFirstUsedType(targets: ShareTarget[]): ShareTarget['recordType'] {
  return (
    TARGET_TYPES.find((type) => targets.some(({ recordType }) => recordType === type)) ?? 'route'
  );
}

export function TargetSelectorSheet({
  targets,
  onSelect,
  onClose,
}: TargetSelectorSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState(() => findFirstUsedType(targets));
  const [nameFilter, setNameFilter] = useState('');

  const searchText = nameFilter.trim().toLowerCase();
  const matches = targets.filter(
    ({ recordType, name }) => recordType === selectedType && name.toLowerCase().includes(searchText)
  );
  const rows = matches.slice(0, MAX_ROW_COUNT);

  return (
    <Sheet title={t('explore.sheet.selectorTitle')} onClose={onClose}>
      <SegmentedControl
        label={t('explore.sheet.selectorTitle')}
        options={TARGET_TYPES.map((value) => ({
          value,
          label: t(`routes.library.filters.${value}`),
        }))}
        selectedValue={selectedType}
        onSelect={setSelectedType}
      />
      {targets.length >= MIN_FILTERED_TARGET_COUNT && (
        <TextField
          label={t('explore.sheet.findByName')}
          hint={t('explore.sheet.rowCount', { rowCount: rows.length, matchCount: matches.length })}
          value={nameFilter}
          autoCorrect={false}
          onChangeText={setNameFilter}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon={TARGET_ICONS[selectedType]}
          title={t(`explore.sheet.noTargets.${selectedType}`)}
          message={t('explore.sheet.noTargetsMessage')}
        />
      ) : (
        <ListSection>
          {rows.map((target) => (
            <TargetRow key={target.id} target={target} onPress={() => onSelect(target.id)} />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
