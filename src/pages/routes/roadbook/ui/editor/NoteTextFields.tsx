import { MAX_NOTE_TEXT_LENGTH } from '@dustbook/core/limits';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { FormTextField, TextField } from '@/shared/ui';
import type { NoteFormValues } from '../../model/noteForm';

interface NoteTextFieldsProps {
  control: Control<NoteFormValues>;
  /** In the rider's units. It is empty for a note without maneuvers. */
  generatedText: string;
  hasCapField: boolean;
}

export function NoteTextFields({
  control,
  generatedText,
  hasCapField,
}: NoteTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useUnitFormatter();
  const { field, fieldState } = useController({ control, name: 'text' });
  const text = field.value ?? generatedText;

  function changeText(newText: string): void {
    const isGenerated = generatedText !== '' && newText === generatedText;
    field.onChange(isGenerated ? null : newText);
  }

  return (
    <>
      <TextField
        label={t('roadbook.editor.text')}
        hint={t('roadbook.editor.textCounter', {
          length: text.length,
          maxLength: MAX_NOTE_TEXT_LENGTH,
        })}
        placeholder={t('roadbook.editor.textPlaceholder')}
        errorMessage={fieldState.error?.message}
        value={text}
        maxLength={MAX_NOTE_TEXT_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={changeText}
      />
      <View className="flex-row gap-md">
        <View className="flex-[3]">
          <FormTextField
            control={control}
            name="distance"
            label={t('roadbook.editor.distance', { unit: t(`common.units.${units}`) })}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        {hasCapField && (
          <View className="flex-[2]">
            <FormTextField
              control={control}
              name="cap"
              label={t('roadbook.editor.cap')}
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
            />
          </View>
        )}
      </View>
    </>
  );
}
