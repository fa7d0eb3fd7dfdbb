import { getBoundsCenter, measureDistanceM } from '@dustbook/core/geometry';
import { i18n, type UnitFormatter } from '@/shared/i18n';
import type { MapMarker, MapViewport } from '@/shared/map';
import { listControlPoints, type Draft } from '../draft/draft';
import { EDITOR_TOOLS, type EditorState, type EditorTool } from '../editorState';
import { getPointName, getWaypointName } from '../itemNames';
import type { MarkerTarget } from './mapGestures';

/** Each marker is a native view, and an imported roadbook can have thousands of waypoints. */
const MAX_MARKER_COUNT_PER_TOOL = 60;

interface EditorMarker extends MapMarker {
  /** Without a target, a tap on the marker counts as a tap on the map at its position. */
  target?: MarkerTarget;
}

function createPointMarkers({ draft, tool, selection }: EditorState): EditorMarker[] {
  const selectedIndex = selection && 'pointIndex' in selection ? selection.pointIndex : null;
  return listControlPoints(draft).flatMap((position, pointIndex): EditorMarker | [] => {
    const endKind = pointIndex === 0 ? 'start' : 'finish';
    const isEnd = pointIndex === 0 || pointIndex === draft.legs.length;
    if (!isEnd && tool !== 'points') return [];
    const unselectedKind = isEnd ? endKind : 'waypoint';
    return {
      id: `point-${pointIndex}`,
      position,
      kind: pointIndex === selectedIndex ? 'selected' : unselectedKind,
      text: isEnd ? undefined : String(pointIndex),
      accessibilityLabel: getPointName(draft, pointIndex),
      target: { kind: 'point', pointIndex },
    };
  });
}

function createWaypointMarkers({ waypoints }: Draft): EditorMarker[] {
  return waypoints.map((waypoint, index) => ({
    id: waypoint.id,
    position: waypoint.anchor.position,
    kind: waypoint.anchor.isOnLine ? 'flag' : 'missed',
    accessibilityLabel: getWaypointName(waypoint, index),
    target: { kind: 'waypoint', waypoint },
  }));
}

function createZoneMarkers({ speedZones }: Draft, { formatSpeed }: UnitFormatter): EditorMarker[] {
  return speedZones.flatMap((zone): EditorMarker[] => {
    const limit = formatSpeed(zone.limitKmh);
    return [
      {
        id: `${zone.id}-end`,
        position: zone.end.position,
        kind: 'speedLimitEnd',
        accessibilityLabel: i18n.t('editor.speedZones.endMarker', { limit: limit.text }),
        target: { kind: 'speedZone', zone, boundary: 'end' },
      },
      {
        id: `${zone.id}-start`,
        position: zone.start.position,
        kind: 'speedLimit',
        text: limit.value,
        accessibilityLabel: i18n.t('editor.speedZones.startMarker', { limit: limit.text }),
        target: { kind: 'speedZone', zone, boundary: 'start' },
      },
    ];
  });
}

function createSelectionMarkers({ selection }: EditorState): EditorMarker[] {
  if (!selection || !('anchor' in selection)) return [];
  return [
    {
      id: 'selection',
      position: selection.anchor.position,
      kind: 'control',
      accessibilityLabel: i18n.t('editor.selection.marker'),
    },
  ];
}

function selectNearestMarkers(
  markers: EditorMarker[],
  viewport: MapViewport | null
): EditorMarker[] {
  if (markers.length <= MAX_MARKER_COUNT_PER_TOOL) return markers;
  const center = viewport ? getBoundsCenter(viewport.bounds) : markers[0].position;
  const nearestMarkers = new Set(
    markers
      .map((marker) => ({ marker, distanceM: measureDistanceM(center, marker.position) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, MAX_MARKER_COUNT_PER_TOOL)
      .map(({ marker }) => marker)
  );
  return markers.filter((marker) => nearestMarkers.has(marker));
}

/** Only the markers of the active tool can be selected and dragged, and they are drawn on top. */
export function createEditorMarkers(
  state: EditorState,
  viewport: MapViewport | null,
  formatter: UnitFormatter
): EditorMarker[] {
  const markersByTool: Record<EditorTool, EditorMarker[]> = {
    points: selectNearestMarkers(createPointMarkers(state), viewport),
    waypoints: selectNearestMarkers(createWaypointMarkers(state.draft), viewport),
    speedZones: selectNearestMarkers(createZoneMarkers(state.draft, formatter), viewport),
  };
  const removeTarget = ({ target, ...marker }: EditorMarker): EditorMarker => marker;
  const isAwaitingPosition =
    state.selection?.kind === 'movingPoint' || state.selection?.kind === 'zoneStart';
  return [
    ...EDITOR_TOOLS.filter((tool) => tool !== state.tool)
      .flatMap((tool) => markersByTool[tool])
      .map(removeTarget),
    ...markersByTool[state.tool].map((marker) =>
      isAwaitingPosition ? removeTarget(marker) : { ...marker, isDraggable: true }
    ),
    ...createSelectionMarkers(state),
  ];
}
