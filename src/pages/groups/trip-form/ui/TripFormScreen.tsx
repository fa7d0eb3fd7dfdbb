import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { RouteSummary, Trip } from '@/shared/api';
import { ActionBar, AppText, FieldError, FormTextField, StackLayout } from '@/shared/ui';
import type { TripFormValues } from '../model/tripForm';
import { RoutePickerSheet } from './RoutePickerSheet';
import { CompetitionFields, DateFields, RouteField } from './TripFields';

export interface TripFormScreenProps {
  form: UseFormReturn<TripFormValues>;
  /** The edited trip. */
  trip?: Trip;
  routes: RouteSummary[];
  isRouteLocked: boolean;
  canScoreWaypoints: boolean;
  isBusy: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

export function TripFormScreen({
  form,
  trip,
  routes,
  isRouteLocked,
  canScoreWaypoints,
  isBusy,
  onSubmit,
  onBack,
}: TripFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control } = form;
  const { field: routeField, fieldState: routeState } = useController({ control, name: 'routeId' });
  const selectedRoute = routes.find(({ id }) => id === routeField.value);
  const tripRoute = trip && { ...trip, name: trip.routeName };

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectRoute({ id, name }: RouteSummary): void {
    setIsPickerOpen(false);
    routeField.onChange(id);
    if (form.getValues('name') === '') form.setValue('name', name, { shouldValidate: true });
  }

  const submitLabel = t(trip ? 'common.save' : 'groups.form.create');
  return (
    <>
      <StackLayout
        title={t(trip ? 'groups.form.editTitle' : 'groups.form.newTitle')}
        onBack={onBack}
        footer={<ActionBar primary={{ label: submitLabel, isBusy, onPress: onSubmit }} />}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('groups.form.namePlaceholder')}
          returnKeyType="done"
        />
        <View className="gap-xs">
          <AppText variant="label">{t('groups.form.route')}</AppText>
          <RouteField
            route={selectedRoute ?? tripRoute}
            isLocked={isRouteLocked}
            onPress={openPicker}
          />
          <FieldError message={routeState.error?.message} />
        </View>
        <DateFields control={control} />
        <CompetitionFields control={control} canScoreWaypoints={canScoreWaypoints} />
      </StackLayout>
      {isPickerOpen && (
        <RoutePickerSheet
          routes={routes}
          selectedRouteId={selectedRoute?.id ?? trip?.routeId}
          onSelect={selectRoute}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
