import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SearchableSection, SegmentedControl, Sheet } from '@/shared/ui';
import { TARGET_TYPES, type ShareTarget } from '../model/shareTargets';
import { TARGET_ICONS, TargetRow } from './TargetRow';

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
  const selectedTargets = targets.filter(({ recordType }) => recordType === selectedType);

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
      {selectedTargets.length === 0 ? (
        <EmptyState
          icon={TARGET_ICONS[selectedType]}
          title={t(`explore.sheet.noTargets.${selectedType}`)}
          message={t('explore.sheet.noTargetsMessage')}
        />
      ) : (
        <SearchableSection
          items={selectedTargets}
          renderRow={(target) => (
            <TargetRow key={target.id} target={target} onPress={() => onSelect(target.id)} />
          )}
        />
      )}
    </Sheet>
  );
}
