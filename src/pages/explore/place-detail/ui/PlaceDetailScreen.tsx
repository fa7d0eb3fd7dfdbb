import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoordinatesRow, PlaceMap } from '@/entities/place';
import type { Place } from '@/shared/api';
import { formatDate, useUnitFormatter } from '@/shared/i18n';
import { ActionBar, AppText, ConfirmDialog, ListRow, ListSection, MapLayout } from '@/shared/ui';

export interface PlaceDetailScreenProps {
  place: Place;
  /** Null without the rider's position. */
  distanceAwayM: number | null;
  onBack: () => void;
  onEdit: () => void;
  onShare: () => void;
  onCopyCoordinates: () => void;
  onDelete: () => void;
}

export function PlaceDetailScreen({
  place,
  distanceAwayM,
  onBack,
  onEdit,
  onShare,
  onCopyCoordinates,
  onDelete,
}: PlaceDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useUnitFormatter();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const facts = [formatDate(place.createdAt)];
  if (distanceAwayM !== null)
    facts.push(
      t('explore.share.distanceAway', { distance: formatShortDistance(distanceAwayM).text })
    );

  return (
    <MapLayout
      onBack={onBack}
      renderMap={(coveredInsets) => (
        <PlaceMap position={place} name={place.name} coveredInsets={coveredInsets} />
      )}
      footer={
        <ActionBar
          secondary={{ label: t('common.edit'), onPress: onEdit }}
          primary={{ label: t('common.share'), onPress: onShare }}
        />
      }
    >
      <View>
        <AppText role="heading" variant="headline">
          {place.name}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {facts.join(' · ')}
        </AppText>
      </View>
      {place.note !== '' && <AppText selectable>{place.note}</AppText>}
      <ListSection>
        <CoordinatesRow position={place} onCopy={onCopyCoordinates} />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('explore.place.delete')}
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListSection>
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={t('routes.deleteTitle', { name: place.name })}
          message={t('explore.place.deletionMessage')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIsConfirmingDeletion(false)}
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            onDelete();
          }}
        />
      )}
    </MapLayout>
  );
}
