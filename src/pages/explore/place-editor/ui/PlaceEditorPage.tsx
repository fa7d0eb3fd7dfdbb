import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInitialCamera, useRiderPosition } from '@/features/locate-rider';
import type { PageProps } from '@/shared/navigation';
import { useSaveChanges, useSession, useSummaries } from '@/shared/session';
import { createPutChange } from '@/shared/sync';
import { ConfirmDialog, useToast } from '@/shared/ui';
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
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const saving = useMutation({
    async mutationFn({ name, note, position }: ValidPlaceValues) {
      const id = params.placeId ?? randomUUID();
      const createdAt = place?.createdAt ?? new Date().toISOString();
      await saveChanges([
        createPutChange('place', { id, ownerId: userId, createdAt, name, note, ...position }),
      ]);
      return id;
    },
    onSuccess: () => toast.showMessage(t('explore.place.saved')),
  });
  const savedPlaceId = saving.data;

  usePreventRemove(formState.isDirty && !savedPlaceId, ({ data }) => setBlockedAction(data.action));

  // `usePreventRemove` blocks the navigation until a render has seen `savedPlaceId`.
  useEffect(() => {
    if (savedPlaceId) navigation.popTo('PlaceDetail', { placeId: savedPlaceId });
  }, [navigation, savedPlaceId]);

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
      {blockedAction && (
        <ConfirmDialog
          isDestructive
          title={t(isNew ? 'explore.place.discardNew' : 'explore.place.discardChanges')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('explore.place.keepEditing')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
