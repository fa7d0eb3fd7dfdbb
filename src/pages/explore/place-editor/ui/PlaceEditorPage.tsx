import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInitialCamera, useRiderPosition } from '@/features/locate-rider';
import { useDiscardGuard, type PageProps } from '@/shared/navigation';
import { useSaveChanges, useSession, useSummaries } from '@/shared/session';
import { createPutChange } from '@/shared/sync';
import { DiscardDialog, useToast } from '@/shared/ui';
import { usePlaceForm, type ValidPlaceValues } from '../model/usePlaceForm';
import { PlaceEditorScreen } from './PlaceEditorScreen';

export function PlaceEditorPage({
  navigation,
  route: { params },
}: PageProps<'PlaceEditor'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { userId } = useSession();
  const saveChanges = useSaveChanges();
  const rider = useRiderPosition();
  const initialCamera = useInitialCamera();
  const isNew = params.placeId === undefined;
  const place = useSummaries('place').find(({ id }) => id === params.placeId);
  const { control, formState, handleSubmit } = usePlaceForm(place);
  const blockedExit = useDiscardGuard(formState.isDirty);

  const saving = useMutation({
    async mutationFn({ name, note, position }: ValidPlaceValues) {
      const id = params.placeId ?? randomUUID();
      const createdAt = place?.createdAt ?? new Date().toISOString();
      await saveChanges([
        createPutChange('place', { id, ownerId: userId, createdAt, name, note, ...position }),
      ]);
      return id;
    },
    onSuccess(placeId) {
      toast.showMessage(t('explore.place.saved'));
      navigation.popTo('PlaceDetail', { placeId });
    },
  });

  return (
    <>
      <PlaceEditorScreen
        isNew={isNew}
        control={control}
        initialCamera={initialCamera}
        rider={rider}
        isSaving={saving.isPending || saving.isSuccess}
        onSave={handleSubmit((values) => saving.mutate(values))}
        onBack={navigation.goBack}
      />
      {blockedExit && (
        <DiscardDialog {...blockedExit} title={isNew ? t('explore.place.discardNew') : undefined} />
      )}
    </>
  );
}
