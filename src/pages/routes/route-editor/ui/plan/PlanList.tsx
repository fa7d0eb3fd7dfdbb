import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ListRow, ListSection } from '@/shared/ui';
import { setSelection, type EditorProps, type Selection } from '../../model/editorState';

const PAGE_ROW_COUNT = 20;

export interface PlanRow {
  id: string;
  title: string;
  description: string;
  isInvalid: boolean;
  selection: Selection;
}

interface PlanListProps extends EditorProps {
  icon: LucideIcon;
  emptyTitle: string;
  /** Says how to add an item. */
  hint: string;
  rows: PlanRow[];
}

export function PlanList({
  state,
  icon,
  emptyTitle,
  hint,
  rows,
  onUpdate,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  if (rows.length === 0) {
    const description = state.draft.legs.length === 0 ? t('editor.hints.drawFirst') : hint;
    return (
      <View className="rounded-card bg-muted py-sm">
        <ListRow icon={icon} title={emptyTitle} description={description} />
      </View>
    );
  }
  return (
    <>
      <AppText variant="metadata" color="secondary">
        {hint}
      </AppText>
      <ListSection>
        {rows.slice(0, visibleRowCount).map(({ id, title, description, isInvalid, selection }) => (
          <ListRow
            key={id}
            icon={isInvalid ? CircleAlert : icon}
            title={title}
            description={description}
            isDestructive={isInvalid}
            onPress={() => onUpdate((current) => setSelection(current, selection))}
          />
        ))}
      </ListSection>
      {rows.length > visibleRowCount && (
        <Button
          variant="outlined"
          label={t('editor.showMore')}
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
