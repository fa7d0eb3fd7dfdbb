import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/shared/ui';

interface EmptyRoadbookProps {
  isDraft: boolean;
  isPremiumLocked: boolean;
  onOpenRoute: () => void;
  onInsertNote: () => void;
}

export function EmptyRoadbook({
  isDraft,
  isPremiumLocked,
  onOpenRoute,
  onInsertNote,
}: EmptyRoadbookProps): ReactElement {
  const { t } = useTranslation();
  if (isDraft) {
    return (
      <EmptyState
        icon={Rows3}
        title={t('roadbook.draft.title')}
        message={t('roadbook.draft.message')}
      >
        <Button label={t('roadbook.draft.action')} onPress={onOpenRoute} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={NotebookPen}
      title={t('roadbook.empty.title')}
      message={t('roadbook.empty.message')}
    >
      <Button
        icon={isPremiumLocked ? Lock : Plus}
        label={t('roadbook.empty.action')}
        onPress={onInsertNote}
      />
    </EmptyState>
  );
}
