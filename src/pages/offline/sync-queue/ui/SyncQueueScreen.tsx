import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '@/shared/config';
import { getErrorMessage } from '@/shared/i18n';
import type { QueueEntry } from '@/shared/sync';
import {
  ActionBar,
  AppText,
  Banner,
  ConfirmDialog,
  EmptyState,
  RecyclingList,
  StackLayout,
} from '@/shared/ui';
import { QueueEntryCard } from './QueueEntryCard';
import { SyncStatusCard, type SyncStatusCardProps } from './SyncStatusCard';

const LIST_PADDING = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };

interface SyncQueueScreenProps extends SyncStatusCardProps {
  waitingEntries: QueueEntry[];
  refusedEntries: QueueEntry[];
  uploadError: unknown;
  isSyncing: boolean;
  onBack: () => void;
  onSync: () => void;
  onSignIn: () => void;
  onRetry: (entries: QueueEntry[]) => void;
  onDiscard: (entry: QueueEntry) => void;
}

/** A section heading or an entry. */
type ListItem = string | QueueEntry;

function createSection(heading: string, entries: QueueEntry[]): ListItem[] {
  return entries.length === 0 ? [] : [heading, ...entries];
}

function SyncActionBar({
  status,
  refusedEntries,
  isSyncing,
  onSync,
  onSignIn,
  onRetry,
}: SyncQueueScreenProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'signedOut')
    return <ActionBar primary={{ label: t('offline.queue.signInAgain'), onPress: onSignIn }} />;
  const retryAll = { label: t('offline.queue.retryAll'), onPress: () => onRetry(refusedEntries) };
  return (
    <ActionBar
      primary={{
        label: t('offline.queue.syncNow'),
        icon: RefreshCw,
        isBusy: isSyncing,
        onPress: onSync,
      }}
      secondary={refusedEntries.length > 1 ? retryAll : undefined}
    />
  );
}

export function SyncQueueScreen(props: SyncQueueScreenProps): ReactElement {
  const { t } = useTranslation();
  const { status, waitingEntries, refusedEntries, uploadError } = props;
  const [entryToDiscard, setEntryToDiscard] = useState<QueueEntry | null>(null);
  const refusedHeading = t('offline.queue.refusedHeading', { count: refusedEntries.length });
  const waitingHeading = t('offline.queue.waitingHeading', { count: waitingEntries.length });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string')
      return (
        <AppText role="heading" variant="cardTitle" className="pb-sm pt-md">
          {item}
        </AppText>
      );
    return (
      <QueueEntryCard
        entry={item}
        onRetry={() => props.onRetry([item])}
        onDiscard={() => setEntryToDiscard(item)}
      />
    );
  }

  function confirmDiscard(entry: QueueEntry): void {
    setEntryToDiscard(null);
    props.onDiscard(entry);
  }

  return (
    <StackLayout
      isScrollable={false}
      title={t('offline.queue.title')}
      onBack={props.onBack}
      footer={<SyncActionBar {...props} />}
    >
      <RecyclingList
        data={[
          ...createSection(refusedHeading, refusedEntries),
          ...createSection(waitingHeading, waitingEntries),
        ]}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.editId)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-sm pb-sm pt-xs">
            <SyncStatusCard {...props} />
            {status === 'synced' && uploadError !== null && (
              <Banner
                tone="warning"
                icon={FileUp}
                title={t('offline.queue.uploadFailed')}
                message={getErrorMessage(uploadError)}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Check}
            tone="success"
            title={t('offline.queue.emptyTitle')}
            message={t('offline.queue.emptyMessage')}
          />
        }
        contentContainerStyle={LIST_PADDING}
      />
      {entryToDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('offline.queue.discardTitle')}
          message={t(
            entryToDiscard.change.kind === 'put'
              ? 'offline.queue.discardSaveMessage'
              : 'offline.queue.discardMessage',
            { name: entryToDiscard.recordName }
          )}
          confirmLabel={t('common.discard')}
          onConfirm={() => confirmDiscard(entryToDiscard)}
          onCancel={() => setEntryToDiscard(null)}
        />
      )}
    </StackLayout>
  );
}
