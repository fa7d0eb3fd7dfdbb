import Smartphone from 'lucide-react-native/icons/smartphone';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RideOverview } from '@/entities/ride';
import { RecordDialog, type RecordActions } from '@/features/manage-record';
import type { Ride } from '@/shared/api';
import { ActionBar, Banner, Card, ListRow } from '@/shared/ui';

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
  return (
    <>
      <RideOverview
        ride={ride}
        title={ride.name}
        onBack={onBack}
        notice={
          <>
            {tripId && (
              <Card>
                <ListRow
                  icon={Trophy}
                  title={t('riding.detail.results')}
                  onPress={() => onOpenResults(tripId)}
                />
              </Card>
            )}
            {isScoreUnconfirmed && (
              <Banner icon={Smartphone} message={t('riding.detail.unconfirmedScore')} />
            )}
          </>
        }
        footer={
          <ActionBar
            secondary={{
              label: t('common.delete'),
              icon: Trash,
              onPress: () => setDialog('delete'),
            }}
            primary={{
              variant: 'outlined',
              label: t('common.rename'),
              icon: TextCursorInput,
              onPress: () => setDialog('rename'),
            }}
          />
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
