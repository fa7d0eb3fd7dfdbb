import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RideOverview } from '@/entities/ride';
import { RecordDialog, type RecordActions } from '@/features/manage-record';
import type { Ride } from '@/shared/api';
import { ActionBar, Banner, IconButton } from '@/shared/ui';

interface RideDetailScreenProps extends RecordActions {
  ride: Ride;
  onOpenResults: (tripId: string) => void;
  onBack: () => void;
}

export function RideDetailScreen({
  ride,
  onOpenResults,
  onBack,
  ...recordActions
}: RideDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { tripId } = ride;
  const isScoreUnconfirmed = ride.routeName !== null && ride.scoredBy === 'phone';
  const renameAction = { label: t('common.rename'), onPress: () => setDialog('rename') };
  return (
    <>
      <RideOverview
        ride={ride}
        title={ride.name}
        onBack={onBack}
        actions={
          <IconButton
            isFloating
            icon={Trash}
            label={t('common.delete')}
            onPress={() => setDialog('delete')}
          />
        }
        notice={
          isScoreUnconfirmed && (
            <Banner icon={Smartphone} message={t('riding.detail.unconfirmedScore')} />
          )
        }
        footer={
          tripId ? (
            <ActionBar
              secondary={renameAction}
              primary={{
                icon: Trophy,
                label: t('riding.detail.results'),
                onPress: () => onOpenResults(tripId),
              }}
            />
          ) : (
            <ActionBar primary={{ ...renameAction, variant: 'outlined' }} />
          )
        }
      />
      {dialog && (
        <RecordDialog
          {...recordActions}
          action={dialog}
          name={ride.name}
          deletionMessage={t('riding.detail.deletionMessage')}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
