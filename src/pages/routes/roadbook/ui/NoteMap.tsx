import { measureDistanceM, type Position } from '@dustbook/core/geometry';
import type { RoadbookRow } from '@dustbook/core/roadbook';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteMap } from '@/entities/route';
import type { RoadbookNote, Route } from '@/shared/api';
import { MapView, type MapViewProps, type TilePack } from '@/shared/map';
import { AppText, IconButton } from '@/shared/ui';

const NOTE_ZOOM = 15;

interface NoteMapProps {
  route: Route;
  row: RoadbookRow;
  tilePack: TilePack | null;
  onSelectNote: (noteIndex: number) => void;
  onEditNote: () => void;
}

function findNearestNoteIndex(notes: RoadbookNote[], target: Position): number {
  const distancesM = notes.map(({ position }) =>
    position ? measureDistanceM(position, target) : Infinity
  );
  return distancesM.reduce(
    (bestIndex, distanceM, index) => (distanceM < distancesM[bestIndex] ? index : bestIndex),
    0
  );
}

function NotePosition({ route, row, tilePack, onSelectNote }: NoteMapProps): ReactElement {
  const { t } = useTranslation();
  const { note, noteNumber } = row;
  if (!note.position) {
    return (
      <View className="flex-1 items-center justify-center bg-sand p-2xl">
        <AppText className="text-center">{t('roadbook.noPosition', { noteNumber })}</AppText>
      </View>
    );
  }
  const mapProps: MapViewProps = {
    camera: { center: note.position, zoom: NOTE_ZOOM },
    tilePack,
    markers: [
      {
        id: note.id,
        kind: 'selected',
        position: note.position,
        text: String(noteNumber),
        accessibilityLabel: t('roadbook.row.note', { noteNumber }),
      },
    ],
    onPress: (position) => onSelectNote(findNearestNoteIndex(route.notes, position)),
  };
  return route.roadbookOnly ? <MapView {...mapProps} /> : <RouteMap route={route} {...mapProps} />;
}

/** Centres on the note of `row`. A tap on the map selects the nearest note. */
export function NoteMap(props: NoteMapProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="h-2/5 overflow-hidden border-t-2 border-rule">
      <NotePosition {...props} />
      <View className="absolute right-md top-md">
        <IconButton
          isFloating
          icon={Pencil}
          label={t('roadbook.editNote', { noteNumber: props.row.noteNumber })}
          onPress={props.onEditNote}
        />
      </View>
    </View>
  );
}
