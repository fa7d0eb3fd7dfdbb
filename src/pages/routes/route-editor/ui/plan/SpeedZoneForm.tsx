import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { FormTextField } from '@/shared/ui';
import type { DraftSpeedZone } from '../../model/draft/draft';
import { putSpeedZone } from '../../model/draft/planEdits';
import { commitEdit, type EditorProps } from '../../model/editorState';
import { defineSpeedZoneForm } from '../../model/planForms';
import { PlanItemSheet } from './PlanItemSheet';

const BOUNDARY_NAMES = ['start', 'end'] as const;

export function SpeedZoneForm({
  state,
  zone,
  onUpdate,
}: EditorProps & { zone: DraftSpeedZone }): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { defaultValues, schema } = defineSpeedZoneForm(zone, state.draft, formatter);
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const submitForm = handleSubmit((editedZone) =>
    onUpdate((current) => commitEdit(current, (draft) => putSpeedZone(draft, editedZone)))
  );
  return (
    <PlanItemSheet
      state={state}
      listName="speedZones"
      itemId={zone.id}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onUpdate={onUpdate}
    >
      <FormTextField
        control={control}
        name="limitKmh"
        label={t('editor.speedZones.limit', { unit: formatter.formatSpeed(0).unit })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <View className="flex-row gap-md">
        {BOUNDARY_NAMES.map((name) => (
          <View key={name} className="flex-1">
            <FormTextField
              control={control}
              name={name}
              label={t(`editor.speedZones.${name}`, { unit: formatter.formatDistance(0).unit })}
              inputMode="decimal"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
    </PlanItemSheet>
  );
}
