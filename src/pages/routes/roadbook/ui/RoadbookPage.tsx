import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTilePack } from '@/entities/offline-pack';
import { useSyncBannerProps } from '@/entities/sync-queue';
import { usePremiumGate } from '@/features/require-premium';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { PendingScreen } from '@/shared/ui';
import { createEditTarget, createInsertionTarget, type EditTarget } from '../model/editTarget';
import { useEditHistory } from '../model/useEditHistory';
import { NoteEditorSheet } from './editor/NoteEditorSheet';
import { RoadbookScreen } from './RoadbookScreen';
import { RoadbookSkeleton } from './RoadbookSkeleton';

export function RoadbookPage({
  navigation,
  route: { params },
}: PageProps<'Roadbook'>): ReactElement {
  const { t } = useTranslation();
  const { routeId } = params;
  const routeState = getLoadState(useRecord('route', routeId));
  const tilePack = useTilePack(routeId);
  const sync = useSyncBannerProps();
  const { isLocked, runWithPremium } = usePremiumGate();
  const history = useEditHistory();
  const [mapNoteIndex, setMapNoteIndex] = useState<number | null>(null);
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const isEditing = editTarget !== null;
  const closeEditor = (): void => setEditTarget(null);

  // The back swipe of iOS would leave the page without the editor's question.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isEditing }), [navigation, isEditing]);

  if (routeState.status === 'loading') return <RoadbookSkeleton onBack={navigation.goBack} />;
  if (routeState.status === 'error' || !routeState.data)
    return (
      <PendingScreen title={t('roadbook.title')} state={routeState} onBack={navigation.goBack} />
    );

  const route = routeState.data;
  return (
    <>
      <RoadbookScreen
        route={route}
        tilePack={tilePack}
        sync={sync}
        isPremiumLocked={isLocked}
        lastEdit={history.lastEdit}
        changedNoteId={history.changedNoteId}
        isSaving={history.isSaving}
        mapNoteIndex={mapNoteIndex}
        onShowOnMap={setMapNoteIndex}
        onBack={navigation.goBack}
        onOpenRoute={() => navigation.popTo('RouteDetail', { routeId })}
        onUpgrade={() => navigation.navigate('Paywall')}
        onExport={() => runWithPremium(() => navigation.navigate('Export', { routeId }))}
        onNavigate={() => navigation.navigate('Ride', { routeId })}
        onEditNote={(note) => runWithPremium(() => setEditTarget(createEditTarget(route, note)))}
        onInsertNote={(previousIndex) =>
          runWithPremium(() => setEditTarget(createInsertionTarget(route, previousIndex)))
        }
        onUndo={() => runWithPremium(() => history.undoLastEdit(route))}
      />
      {editTarget && (
        <NoteEditorSheet
          key={editTarget.note.id}
          target={editTarget}
          isSaving={history.isSaving}
          onSubmit={(edit) => history.saveEdit(route, edit, closeEditor)}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
