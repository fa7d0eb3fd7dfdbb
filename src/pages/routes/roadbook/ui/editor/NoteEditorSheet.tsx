import { normalizeBearingDeg } from '@dustbook/core/geometry';
import { formatNoteText } from '@dustbook/core/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadbookRowView, translateWording } from '@/entities/roadbook';
import type { RoadbookNote } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { ActionBar, DiscardDialog, SegmentedControl, Sheet } from '@/shared/ui';
import type { EditTarget } from '../../model/editTarget';
import type { NoteEdit } from '../../model/noteEdit';
import {
  applyFormValues,
  buildPreviewRow,
  createNoteSchema,
  getInitialValues,
  parseCapDeg,
  type NoteFormValues,
} from '../../model/noteForm';
import { AngleDial, DIAL_SECTION_HEIGHT } from './AngleDial';
import { NoteTextFields } from './NoteTextFields';
import { SymbolFields } from './SymbolFields';

const SECTIONS = ['text', 'turn', 'symbols'] as const;
/** The wording follows the dial, and a preview that grew with it would move the dial under the finger. */
const TURN_PREVIEW_HEIGHT = 140;

export interface NoteEditorSheetProps {
  target: EditTarget;
  initialSection?: (typeof SECTIONS)[number];
  isSaving: boolean;
  onSubmit: (edit: NoteEdit) => void;
  onClose: () => void;
}

/** Shows one section of the form at a time, so that the preview stays on a small screen. */
export function NoteEditorSheet({
  target,
  initialSection = 'text',
  isSaving,
  onSubmit,
  onClose,
}: NoteEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const [section, setSection] = useState(initialSection);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm<NoteFormValues>({
    defaultValues: getInitialValues(target, formatter),
    resolver: zodResolver(createNoteSchema(target, formatter)),
  });
  const values = useWatch({ control, compute: (formValues: NoteFormValues) => formValues });

  const { note, isNew } = target;
  const { isDirty } = formState;
  const editedNote = isDirty ? applyFormValues(values, target, formatter) : note;
  const previewRow = buildPreviewRow(editedNote, target);

  function submitEdit(after: RoadbookNote | null, noteNumber: number): void {
    const before = isNew ? null : note;
    onSubmit({ noteId: note.id, noteNumber, routeVersion: target.route.version, before, after });
  }

  const saveNote = handleSubmit(
    () => (isDirty || isNew ? submitEdit(editedNote, previewRow.noteNumber) : onClose()),
    () => setSection('text')
  );

  function changeAngle(angleDeg: number): void {
    const capDeg = parseCapDeg(values.cap);
    if (capDeg !== null) {
      const turnedCapDeg = normalizeBearingDeg(capDeg + angleDeg - values.turnAngleDeg);
      setValue('cap', String(turnedCapDeg), { shouldDirty: true });
    }
    setValue('turnAngleDeg', angleDeg, { shouldDirty: true });
  }

  const deleteButton = {
    label: t('common.delete'),
    isDisabled: isSaving,
    onPress: () => submitEdit(null, note.index + 1),
  };
  return (
    <Sheet
      title={
        isNew
          ? t('roadbook.editor.newNote')
          : t('roadbook.editNote', { noteNumber: note.index + 1 })
      }
      isSwipeEnabled={false}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <ActionBar
          secondary={isNew ? undefined : deleteButton}
          primary={{ label: t('common.save'), isBusy: isSaving, onPress: saveNote }}
        />
      }
    >
      <View className="-mx-lg border-t-2 border-rule">
        <RoadbookRowView
          row={previewRow}
          height={section === 'turn' ? TURN_PREVIEW_HEIGHT : undefined}
        />
      </View>
      <View className="gap-md">
        <SegmentedControl
          label={t('roadbook.editor.sections.label')}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`roadbook.editor.sections.${value}`),
          }))}
          selectedValue={section}
          onSelect={setSection}
        />
        <View className="gap-md" style={{ minHeight: DIAL_SECTION_HEIGHT }}>
          {section === 'text' && (
            <NoteTextFields
              control={control}
              generatedText={formatNoteText(editedNote, translateWording, formatter.units)}
              hasCapField={target.path === null}
            />
          )}
          {section === 'turn' && (
            <AngleDial angleDeg={values.turnAngleDeg} onChange={changeAngle} />
          )}
          {section === 'symbols' && <SymbolFields control={control} />}
        </View>
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog
          message={t('roadbook.editor.discardMessage')}
          onLeave={onClose}
          onStay={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
