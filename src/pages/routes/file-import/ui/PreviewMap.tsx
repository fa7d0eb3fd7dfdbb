import { computeBounds, type Position } from '@dustbook/core/geometry';
import { memo, useMemo, type ReactElement } from 'react';
import { mapColors } from '@/shared/config';
import type { FileContent, FileTrack, FileWaypoint } from '@/shared/gpx';
import {
  createCasingLine,
  createEndMarkers,
  LINE_WIDTH,
  MapView,
  type MapLine,
  type MapMarker,
} from '@/shared/map';
import { isWaypointsOnly } from '../model/importPlan';

/** Sampling takes constant time, while simplifying 50,000 points would stall the screen. */
const MAX_SAMPLE_COUNT = 3000;
/** Each line and each marker is a native view. */
const MAX_LINE_COUNT = 100;
const MAX_MARKER_COUNT = 30;

function sampleEvery<Item>(items: readonly Item[], step: number): Item[] {
  const sampleCount = Math.ceil((items.length - 1) / step) + 1;
  return Array.from(
    { length: sampleCount },
    (_, index) => items[Math.min(index * step, items.length - 1)]
  );
}

function sampleTracks(tracks: FileTrack[]): Position[][] {
  const pointCount = tracks.reduce((count, { points }) => count + points.length, 0);
  return tracks.map(({ points }) => sampleEvery(points, Math.ceil(pointCount / MAX_SAMPLE_COUNT)));
}

function createBackgroundLine(positions: Position[], index: number): MapLine {
  return { id: `track-${index}`, positions, color: mapColors.secondary, width: LINE_WIDTH / 2 };
}

function createSelectedLines(positions: Position[], index: number): MapLine[] {
  const id = `selected-${index}`;
  return [
    createCasingLine(id, positions),
    { id, positions, color: mapColors.accent, width: LINE_WIDTH },
  ];
}

/** Returns the straight lines that connect joined tracks. */
function createGapLines(tracks: Position[][]): MapLine[] {
  return tracks.slice(1).map(([start], index) => ({
    id: `gap-${index}`,
    positions: [...tracks[index].slice(-1), start],
    color: mapColors.accent,
    width: LINE_WIDTH / 2,
    isDashed: true,
  }));
}

function createPlaceMarker({ lat, lon, name }: FileWaypoint, index: number): MapMarker {
  return { id: `place-${index}`, kind: 'place', position: { lat, lon }, accessibilityLabel: name };
}

interface PreviewMapProps {
  /** It has a track or a waypoint. */
  content: FileContent;
  selectedIndexes: number[];
  isJoined: boolean;
}

/** Shows the whole file, with the selected tracks in the accent colour. */
export const PreviewMap = memo(function PreviewMap({
  content,
  selectedIndexes,
  isJoined,
}: PreviewMapProps): ReactElement {
  const { tracks, waypoints } = content;
  const sampledTracks = useMemo(() => sampleTracks(tracks), [tracks]);
  const hasTracks = !isWaypointsOnly(content);
  const selectedTracks = hasTracks ? selectedIndexes.map((index) => sampledTracks[index]) : [];
  const markedWaypoints = hasTracks ? waypoints : selectedIndexes.map((index) => waypoints[index]);
  return (
    <MapView
      camera={{ bounds: computeBounds(hasTracks ? sampledTracks.flat() : waypoints) }}
      lines={[
        ...sampledTracks.slice(0, MAX_LINE_COUNT).map(createBackgroundLine),
        ...(isJoined ? createGapLines(selectedTracks.slice(0, MAX_LINE_COUNT)) : []),
        ...selectedTracks.slice(0, MAX_LINE_COUNT).flatMap(createSelectedLines),
      ]}
      markers={[
        ...createEndMarkers(selectedTracks.flat()),
        ...markedWaypoints.slice(0, MAX_MARKER_COUNT).map(createPlaceMarker),
      ]}
    />
  );
});
