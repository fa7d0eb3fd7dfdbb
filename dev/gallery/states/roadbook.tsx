import { buildRoadbookRows } from '@dustbook/core/roadbook';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RoadbookRowView } from '@/entities/roadbook';
import { createEditTarget, createInsertionTarget } from '@/pages/routes/roadbook/model/editTarget';
import {
  NoteEditorSheet,
  type NoteEditorSheetProps,
} from '@/pages/routes/roadbook/ui/editor/NoteEditorSheet';
import {
  RoadbookScreen,
  type RoadbookScreenProps,
} from '@/pages/routes/roadbook/ui/RoadbookScreen';
import { RoadbookSkeleton } from '@/pages/routes/roadbook/ui/RoadbookSkeleton';
import { PendingScreen } from '@/shared/ui';
import {
  sampleDraftRoute,
  sampleRoadbookOnlyRoute,
  sampleRoute,
} from '../../fixtures/sampleRecords';
import {
  buildLongRoadbook,
  crowdedRoadbook,
  importedRoadbook,
} from '../../fixtures/sampleRoadbooks';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const RIDING_ROW_HEIGHTS = [146, 96];
const SYNCED = {
  status: 'synced',
  waitingCount: 0,
  refusedCount: 0,
  onPress: ignoreEvent,
} as const;

const emptyRoadbook = { ...sampleRoadbookOnlyRoute, notes: [] };
const junctionNote = sampleRoute.notes[2];

function Roadbook(props: Partial<RoadbookScreenProps>): ReactElement {
  return (
    <RoadbookScreen
      route={sampleRoute}
      tilePack={null}
      sync={SYNCED}
      isPremiumLocked={false}
      lastEdit={null}
      changedNoteId={null}
      isSaving={false}
      mapNoteIndex={null}
      onShowOnMap={ignoreEvent}
      onBack={ignoreEvent}
      onOpenRoute={ignoreEvent}
      onUpgrade={ignoreEvent}
      onExport={ignoreEvent}
      onNavigate={ignoreEvent}
      onEditNote={ignoreEvent}
      onInsertNote={ignoreEvent}
      onUndo={ignoreEvent}
      {...props}
    />
  );
}

function Editor(props: Partial<NoteEditorSheetProps>): ReactElement {
  return (
    <>
      <Roadbook />
      <NoteEditorSheet
        target={createEditTarget(sampleRoute, junctionNote)}
        isSaving={false}
        onSubmit={ignoreEvent}
        onClose={ignoreEvent}
        {...props}
      />
    </>
  );
}

function FixedHeightRows(): ReactElement {
  const rows = buildRoadbookRows(crowdedRoadbook);
  return (
    <View>
      {RIDING_ROW_HEIGHTS.flatMap((height) =>
        rows.map((row) => (
          <RoadbookRowView
            key={`${height}-${row.noteNumber}`}
            row={row}
            height={height}
            isCurrent={row.noteNumber === 1}
          />
        ))
      )}
    </View>
  );
}

export default {
  ready: () => <Roadbook />,
  locked: () => <Roadbook isPremiumLocked />,
  map: () => <Roadbook mapNoteIndex={2} />,
  crowded: () => <Roadbook route={crowdedRoadbook} />,
  imported: () => <Roadbook route={importedRoadbook} />,
  long: () => <Roadbook route={buildLongRoadbook(3000)} />,
  'fixed-height': FixedHeightRows,
  offline: () => (
    <Roadbook
      sync={{ ...SYNCED, status: 'offline', waitingCount: 1 }}
      lastEdit={{
        noteId: 'deleted',
        noteNumber: 3,
        routeVersion: 1,
        before: junctionNote,
        after: null,
      }}
    />
  ),
  'edit-text': () => <Editor />,
  'edit-turn': () => <Editor initialSection="turn" />,
  'edit-symbols': () => <Editor initialSection="symbols" />,
  'first-note': () => <Editor target={createInsertionTarget(emptyRoadbook, 0)} />,
  empty: () => <Roadbook route={emptyRoadbook} />,
  draft: () => <Roadbook route={sampleDraftRoute} />,
  loading: () => <RoadbookSkeleton onBack={ignoreEvent} />,
  error: () => (
    <PendingScreen
      title="Roadbook"
      state={{ status: 'error', error: null, onRetry: ignoreEvent }}
      onBack={ignoreEvent}
    />
  ),
} satisfies GalleryStates;
