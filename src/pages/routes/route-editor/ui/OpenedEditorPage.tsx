import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useTilePack } from '@/entities/offline-pack';
import type { PageProps } from '@/shared/navigation';
import { useSyncState } from '@/shared/session';
import { ConfirmDialog, NameDialog, useToast } from '@/shared/ui';
import { createEditorState } from '../model/editorState';
import { useEditorCamera } from '../model/map/useEditorCamera';
import { startLegRouting } from '../model/routing/legRouting';
import { useSaveDraft } from '../model/saving/useSaveDraft';
import type { OpenedEditor } from '../model/useOpenedEditor';
import { LeaveDialog, RestoredDraftDialog } from './DraftDialogs';
import { RouteEditorScreen } from './RouteEditorScreen';

type EditorDialog =
  | { kind: 'restoredDraft' | 'routeName' | 'importedNotes' }
  | { kind: 'leave'; action: NavigationAction };

interface OpenedEditorPageProps extends Pick<PageProps<'RouteEditor'>, 'navigation'> {
  editor: OpenedEditor;
}

export function OpenedEditorPage({ editor, navigation }: OpenedEditorPageProps): ReactElement {
  const { t } = useTranslation();
  const { editorStore, draftFiles } = editor;
  const { route, track } = editor.source;
  const toast = useToast();
  const state = useStore(editorStore);
  const cameraControl = useEditorCamera(editorStore);
  const tilePack = useTilePack(route?.id ?? null);
  const isOffline = useSyncState().status === 'offline';
  const { mutate: saveDraft, isPending: isSaving, data: savedRouteId } = useSaveDraft(editor);
  const [dialog, setDialog] = useState<EditorDialog | null>(
    editor.hasRestoredDraft ? { kind: 'restoredDraft' } : null
  );
  const closeDialog = (): void => setDialog(null);
  const hasChanges = state.draft !== state.initialDraft;

  useEffect(() => startLegRouting(editorStore), [editorStore]);

  useEffect(
    () =>
      editorStore.subscribe(({ draft }, previousState) => {
        if (draft !== previousState.draft) draftFiles.writeDraft(draft).catch(toast.showError);
      }),
    [editorStore, draftFiles, toast]
  );

  usePreventRemove(hasChanges && !savedRouteId, ({ data: { action } }) =>
    setDialog({ kind: 'leave', action })
  );

  // An effect, because the render before it has to release usePreventRemove.
  useEffect(() => {
    if (!savedRouteId) return;
    if (route) navigation.popTo('RouteDetail', { routeId: savedRouteId });
    else navigation.replace('RouteDetail', { routeId: savedRouteId });
  }, [savedRouteId, route, navigation]);

  function requestSave(): void {
    if (!route) setDialog({ kind: 'routeName' });
    else if (hasChanges && route.notes.some((note) => note.imported))
      setDialog({ kind: 'importedNotes' });
    else saveDraft(route.name);
  }

  function discardRestoredDraft(): void {
    editorStore.setState(createEditorState(state.initialDraft));
    cameraControl.onShowRoute();
    closeDialog();
  }

  return (
    <>
      <RouteEditorScreen
        {...cameraControl}
        state={state}
        // A pack covers only the saved line, so the online map is better for drawing.
        tilePack={isOffline ? tilePack : null}
        isSaving={isSaving}
        onUpdate={editorStore.setState}
        onBack={navigation.goBack}
        onSave={requestSave}
      />
      {dialog?.kind === 'restoredDraft' && (
        <RestoredDraftDialog onContinue={closeDialog} onDiscard={discardRestoredDraft} />
      )}
      {dialog?.kind === 'leave' && (
        <LeaveDialog
          onStay={closeDialog}
          onKeepDraft={() =>
            draftFiles
              .writeDraft(state.draft)
              .then(() => navigation.dispatch(dialog.action), toast.showError)
          }
          onDiscard={() => {
            draftFiles.deleteDraft().catch(toast.showError);
            navigation.dispatch(dialog.action);
          }}
        />
      )}
      {dialog?.kind === 'routeName' && (
        <NameDialog
          title={t('editor.saving.nameTitle')}
          initialName={track?.name ?? ''}
          isBusy={isSaving}
          onSubmit={(name) => {
            if (!isSaving) saveDraft(name);
          }}
          onCancel={closeDialog}
        />
      )}
      {dialog?.kind === 'importedNotes' && route && (
        <ConfirmDialog
          title={t('editor.saving.importedTitle')}
          message={t('editor.saving.importedMessage')}
          confirmLabel={t('editor.saving.importedConfirm')}
          isBusy={isSaving}
          onConfirm={() => saveDraft(route.name)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
