import { measureDistanceM } from '@dustbook/core/geometry';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyCoordinates } from '@/entities/place';
import { useRiderPosition } from '@/features/locate-rider';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useRecord, useSaveChanges } from '@/shared/session';
import { PendingScreen, useToast } from '@/shared/ui';
import { PlaceDetailScreen } from './PlaceDetailScreen';

export function PlaceDetailPage({
  navigation,
  route: { params },
}: PageProps<'PlaceDetail'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { placeId } = params;
  const placeQuery = useRecord('place', placeId);
  const { position } = useRiderPosition();
  const copyCoordinates = useCopyCoordinates();
  const saveChanges = useSaveChanges();
  const deletion = useMutation({
    mutationFn: () => saveChanges([{ kind: 'delete', recordType: 'place', recordId: placeId }]),
    onSuccess() {
      toast.showMessage(t('explore.place.deleted'));
      navigation.goBack();
    },
  });

  const place = placeQuery.data;
  if (!place) {
    return (
      <PendingScreen
        title={t('explore.kinds.place')}
        state={getLoadState(placeQuery)}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <PlaceDetailScreen
      place={place}
      distanceAwayM={position && measureDistanceM(position, place)}
      onBack={navigation.goBack}
      onEdit={() => navigation.navigate('PlaceEditor', { placeId })}
      onShare={() => navigation.navigate('ShareSheet', { placeId })}
      onCopyCoordinates={() => copyCoordinates(place)}
      onDelete={() => deletion.mutate()}
    />
  );
}
