import { buildRoadbookRows, type RoadbookRow } from '@dustbook/core/roadbook';
import FileOutput from 'lucide-react-native/icons/file-output';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RoadbookRowView } from '@/entities/roadbook';
import type { SyncBannerProps } from '@/entities/sync-queue';
import type { RoadbookNote, Route } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import type { TilePack } from '@/shared/map';
import { ActionBar, IconButton, RecyclingList, StackLayout } from '@/shared/ui';
import type { NoteEdit } from '../model/noteEdit';
import { useRowViewport } from '../model/useRowViewport';
import { EmptyRoadbook } from './EmptyRoadbook';
import { NoteMap } from './NoteMap';
import { RoadbookNotices } from './RoadbookNotices';
import { UndoBar } from './UndoBar';

export interface RoadbookScreenProps {
  route: Route;
  tilePack: TilePack | null;
  sync: SyncBannerProps;
  isPremiumLocked: boolean;
  lastEdit: NoteEdit | null;
  /** The list scrolls to this note. */
  changedNoteId: string | null;
  isSaving: boolean;
  /** The index of the note that the map shows. Null hides the map. */
  mapNoteIndex: number | null;
  onShowOnMap: (noteIndex: number | null) => void;
  onBack: () => void;
  onOpenRoute: () => void;
  onUpgrade: () => void;
  onExport: () => void;
  onNavigate: () => void;
  onEditNote: (note: RoadbookNote) => void;
  onInsertNote: (previousIndex: number) => void;
  onUndo: () => void;
}

export function RoadbookScreen(props: RoadbookScreenProps): ReactElement {
  const { route, isPremiumLocked, lastEdit, mapNoteIndex, onShowOnMap, onEditNote, onInsertNote } =
    props;
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { notes, waypoints, speedZones } = route;
  const rows = useMemo(
    () => buildRoadbookRows({ notes, waypoints, speedZones }),
    [notes, waypoints, speedZones]
  );
  const { listRef, getMiddleIndex, isLastRowVisible, scrollToRow } = useRowViewport(
    rows,
    props.changedNoteId
  );
  // A new function would make every visible row render again.
  const handleRowPress = useLatestCallback(({ note, noteNumber }: RoadbookRow) => {
    if (mapNoteIndex === null) onEditNote(note);
    else onShowOnMap(noteNumber - 1);
  });

  const notices = (
    <RoadbookNotices
      sync={props.sync}
      isPremiumLocked={isPremiumLocked}
      onUpgrade={props.onUpgrade}
    />
  );
  const undoBar = lastEdit && (
    <UndoBar edit={lastEdit} isBusy={props.isSaving} onUndo={props.onUndo} />
  );
  if (rows.length === 0) {
    return (
      <StackLayout title={t('roadbook.title')} onBack={props.onBack} isScrollable={false}>
        {notices}
        <ScrollView contentContainerClassName="grow px-lg">
          <EmptyRoadbook
            isDraft={route.version === 0}
            isPremiumLocked={isPremiumLocked}
            onOpenRoute={props.onOpenRoute}
            onInsertNote={() => onInsertNote(0)}
          />
        </ScrollView>
        {undoBar}
      </StackLayout>
    );
  }

  const mapRow = mapNoteIndex === null ? null : rows[Math.min(mapNoteIndex, rows.length - 1)];
  const editHint = t(isPremiumLocked ? 'roadbook.hints.locked' : 'roadbook.hints.edit');
  const exportLabel = t('roadbook.export');

  function showOnMap(noteIndex: number): void {
    onShowOnMap(noteIndex);
    scrollToRow(noteIndex);
  }

  /** A roadbook without a line is usually written from its start to its end. */
  function insertNote(): void {
    onInsertNote(route.roadbookOnly && isLastRowVisible() ? rows.length - 1 : getMiddleIndex());
  }

  return (
    <StackLayout
      title={t('roadbook.titleWithCount', { count: rows.length })}
      // The length also gives the unit of the rows, which print none.
      subtitle={`${formatDistance(route.distanceM).text} · ${route.name}`}
      onBack={props.onBack}
      isScrollable={false}
      actions={
        <>
          {mapRow && (
            <IconButton
              icon={Rows3}
              label={t('roadbook.hideMap')}
              onPress={() => onShowOnMap(null)}
            />
          )}
          {!mapRow && notes.some(({ position }) => position) && (
            <IconButton
              icon={MapIcon}
              label={t('roadbook.showMap')}
              onPress={() => showOnMap(getMiddleIndex())}
            />
          )}
          <IconButton
            icon={FileOutput}
            label={isPremiumLocked ? t('common.premiumOnly', { label: exportLabel }) : exportLabel}
            onPress={props.onExport}
          />
        </>
      }
      footer={
        <ActionBar
          secondary={{ label: t('roadbook.insertNote'), onPress: insertNote }}
          primary={{ label: t('roadbook.navigate'), icon: Navigation, onPress: props.onNavigate }}
        />
      }
    >
      {notices}
      {mapRow && (
        <NoteMap
          route={route}
          row={mapRow}
          tilePack={props.tilePack}
          onSelectNote={showOnMap}
          onEditNote={() => onEditNote(mapRow.note)}
        />
      )}
      <View className="flex-1 border-t-2 border-rule">
        <RecyclingList
          ref={listRef}
          data={rows}
          keyExtractor={({ note }) => note.id}
          // By default the list follows its first visible row, even when an edit moves that row.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <RoadbookRowView
              row={item}
              isCurrent={item === mapRow}
              pressHint={mapRow ? t('roadbook.hints.map') : editHint}
              onPress={handleRowPress}
            />
          )}
        />
      </View>
      {undoBar}
    </StackLayout>
  );
}
