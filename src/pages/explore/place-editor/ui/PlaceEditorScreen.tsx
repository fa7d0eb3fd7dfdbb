import type { Position } from '@dustbook/core/geometry';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { createPlaceCamera, createPlaceMarker, formatCoordinates } from '@/entities/place';
import type { RiderPosition } from '@/features/locate-rider';
import { MapView, type MapCamera } from '@/shared/map';
import { ActionBar, AppText, FormTextField, MapLayout } from '@/shared/ui';
import type { PlaceValues, ValidPlaceValues } from '../model/usePlaceForm';

interface PlaceEditorScreenProps {
  isNew: boolean;
  control: Control<PlaceValues, unknown, ValidPlaceValues>;
  /** The camera while there is no pin. */
  initialCamera: MapCamera;
  rider: RiderPosition;
  isSaving: boolean;
  onSave: () => void;
  onBack: () => void;
}

export function PlaceEditorScreen({
  isNew,
  control,
  initialCamera,
  rider,
  isSaving,
  onSave,
  onBack,
}: PlaceEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'position' });
  const pinPosition = field.value;
  const [fixedCamera, setFixedCamera] = useState(pinPosition && createPlaceCamera(pinPosition));
  const camera = fixedCamera ?? initialCamera;

  /** Also fixes the camera, so that a late GPS fix does not move the map away from the pin. */
  function movePin(position: Position, newCamera: MapCamera): void {
    field.onChange(position);
    setFixedCamera(newCamera);
  }

  return (
    <MapLayout
      isSheetHeightFixed
      onBack={onBack}
      renderMap={(coveredInsets) => (
        <MapView
          camera={camera}
          coveredInsets={coveredInsets}
          markers={
            pinPosition
              ? [{ ...createPlaceMarker(pinPosition, t('explore.place.pin')), isDraggable: true }]
              : []
          }
          onPress={(position) => movePin(position, camera)}
          onMarkerDragEnd={(_markerId, position) => movePin(position, camera)}
        />
      )}
      footer={
        <ActionBar
          secondary={{
            icon: LocateFixed,
            label: t('explore.place.usePosition'),
            isBusy: rider.isRequesting,
            onPress: () =>
              rider.requestPosition((position) => movePin(position, createPlaceCamera(position))),
          }}
          primary={{ label: t('explore.place.save'), isBusy: isSaving, onPress: onSave }}
        />
      }
    >
      <View>
        <AppText role="heading" variant="headline">
          {t(isNew ? 'explore.place.newTitle' : 'explore.place.editTitle')}
        </AppText>
        {fieldState.error ? (
          <AppText role="alert" variant="metadata" color="danger">
            {fieldState.error.message}
          </AppText>
        ) : (
          <AppText variant="metadata" color="secondary">
            {pinPosition
              ? t('explore.place.movePin', { coordinates: formatCoordinates(pinPosition) })
              : t('explore.place.setPin')}
          </AppText>
        )}
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('explore.place.namePlaceholder')}
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('explore.place.note')}
        placeholder={t('explore.place.notePlaceholder')}
      />
    </MapLayout>
  );
}
