import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { FormTextField, SwitchRow } from '@/shared/ui';
import type { DraftWaypoint } from '../../model/draft/draft';
import { putWaypoint } from '../../model/draft/planEdits';
import { commitEdit, type EditorProps } from '../../model/editorState';
import { defineWaypointForm } from '../../model/planForms';
import { PlanItemSheet } from './PlanItemSheet';

export function WaypointForm({
  state,
  waypoint,
  onUpdate,
}: EditorProps & { waypoint: DraftWaypoint }): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { defaultValues, schema } = defineWaypointForm(waypoint, state.draft, formatter);
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const { field: mandatoryField } = useController({ control, name: 'mandatory' });
  const submitForm = handleSubmit((editedWaypoint) =>
    onUpdate((current) => commitEdit(current, (draft) => putWaypoint(draft, editedWaypoint)))
  );
  return (
    <PlanItemSheet
      state={state}
      listName="waypoints"
      itemId={waypoint.id}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onUpdate={onUpdate}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        hint={t('editor.waypoints.optional')}
        returnKeyType="done"
      />
      <View className="flex-row gap-md">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="anchor"
            label={t('editor.waypoints.distance', { unit: formatter.formatDistance(0).unit })}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="radiusM"
            label={t('editor.waypoints.radius', { unit: formatter.formatShortDistance(0).unit })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      </View>
      <View className="-mx-lg -my-sm">
        <SwitchRow
          title={t('editor.waypoints.mandatory')}
          description={t('editor.waypoints.mandatoryDescription')}
          isOn={mandatoryField.value}
          onChange={mandatoryField.onChange}
        />
      </View>
    </PlanItemSheet>
  );
}
