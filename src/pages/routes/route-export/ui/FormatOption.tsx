import type { FileKind } from '@dustbook/core/file-name';
import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import Route from 'lucide-react-native/icons/route';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, ListRow } from '@/shared/ui';

const ICONS = { pdf: Printer, gpx: Route, openrally: Tablet };

interface FormatOptionProps {
  kind: FileKind;
  description: string;
  isSelected: boolean;
  /** The route cannot be exported in this format. */
  isUnavailable: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function FormatOption({
  kind,
  description,
  isSelected,
  isUnavailable,
  isDisabled,
  onSelect,
}: FormatOptionProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`files.kinds.${kind}`);
  // The description of an unavailable option gives the reason, so it keeps its contrast.
  const unselectedClasses = isUnavailable ? 'border-muted bg-muted' : 'border-border bg-surface';
  const unselectedIcon = isUnavailable ? Ban : Circle;
  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      disabled={isDisabled || isUnavailable}
      onPress={onSelect}
      className={`rounded-card border active:opacity-70 ${isSelected ? 'border-accent bg-accentTint' : unselectedClasses}`}
    >
      <ListRow
        leading={<Icon icon={ICONS[kind]} size="lg" color={isSelected ? 'onAccentTint' : 'text'} />}
        title={title}
        description={description}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : unselectedIcon}
            size="lg"
            color={isSelected ? 'accent' : 'outline'}
          />
        }
      />
    </Pressable>
  );
}
