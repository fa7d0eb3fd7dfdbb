import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useTilePack } from '@/entities/offline-pack';
import { useDiscardGuard, type PageProps } from '@/shared/navigation';
import { useIsOffline } from '@/shared/session';
import { ConfirmDialog, NameDialog, useToast } from '@/shared/ui';
import { createEditorState } from '../model/editorState';
import { useEditorCamera } from '../model/map/useEditorCamera';
import { startLegRouting } from '../model/routing/legRouting';
import { useSaveDraft } from '../model/saving/useSaveDraft';
import type { DraftNotice, OpenedEditor } from '../model/useOpenedEditor';
import { LeaveDialog, OutdatedDraftDialog, RestoredDraftDialog } from './DraftDialogs';
import { RouteEditorScreen } from './RouteEditorScreen';

type EditorDialog = DraftNotice | 'routeName' | 'importedNotes';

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
  const isOffline = useIsOffline();
  const { mutate: saveDraft, isPending: isSaving } = useSaveDraft(editor);
  const [dialog, setDialog] = useState<EditorDialog | null>(editor.draftNotice);
  const closeDialog = (): void => setDialog(null);
  const hasChanges = state.draft !== state.initialDraft;
  const blockedExit = useDiscardGuard(hasChanges);

  useEffect(() => startLegRouting(editorStore), [editorStore]);

  useEffect(
    () =>
      editorStore.subscribe(({ draft }, previousState) => {
        if (draft !== previousState.draft) draftFiles.writeDraft(draft).catch(toast.showError);
      }),
    [editorStore, draftFiles, toast]
  );

  function showSavedRoute(routeId: string): void {
    if (route) navigation.popTo('RouteDetail', { routeId });
    else navigation.replace('RouteDetail', { routeId });
  }

  function saveRoute(name: string): void {
    if (!isSaving) saveDraft(name, { onSuccess: showSavedRoute });
  }

  function requestSave(): void {
    if (!route) setDialog('routeName');
    else if (hasChanges && route.notes.some((note) => note.imported)) setDialog('importedNotes');
    else saveRoute(route.name);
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
      {dialog === 'restoredDraft' && (
        <RestoredDraftDialog onContinue={closeDialog} onDiscard={discardRestoredDraft} />
      )}
      {dialog === 'outdatedDraft' && <OutdatedDraftDialog onClose={closeDialog} />}
      {blockedExit && (
        <LeaveDialog
          onStay={blockedExit.onStay}
          onKeepDraft={() =>
            draftFiles.writeDraft(state.draft).then(blockedExit.onLeave, toast.showError)
          }
          onDiscard={() => {
            draftFiles.deleteDraft().catch(toast.showError);
            blockedExit.onLeave();
          }}
        />
      )}
      {dialog === 'routeName' && (
        <NameDialog
          title={t('editor.saving.nameTitle')}
          initialName={track?.name ?? ''}
          isBusy={isSaving}
          onSubmit={saveRoute}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'importedNotes' && route && (
        <ConfirmDialog
          title={t('editor.saving.importedTitle')}
          message={t('editor.saving.importedMessage')}
          confirmLabel={t('editor.saving.importedConfirm')}
          isBusy={isSaving}
          onConfirm={() => saveRoute(route.name)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
