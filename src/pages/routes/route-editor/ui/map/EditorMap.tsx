import type { Position } from '@dustbook/core/geometry';
import { useMemo, type ReactElement } from 'react';
import { useUnitFormatter } from '@/shared/i18n';
import { computeMetersPerPixel, MapView, type MapViewport, type MapViewProps } from '@/shared/map';
import { getSelectedLegIndex, setSelection, type EditorProps } from '../../model/editorState';
import { DRAWING_ZOOM } from '../../model/map/editorCamera';
import { createEditorLines } from '../../model/map/editorLines';
import { createEditorMarkers } from '../../model/map/editorMarkers';
import { dropMarker, pressMap } from '../../model/map/mapGestures';

interface EditorMapProps
  extends
    EditorProps,
    Pick<MapViewProps, 'camera' | 'coveredInsets' | 'tilePack' | 'onViewportChange'> {
  viewport: MapViewport | null;
}

export function EditorMap({
  state,
  camera,
  coveredInsets,
  tilePack,
  viewport,
  onUpdate,
  onViewportChange,
}: EditorMapProps): ReactElement {
  const formatter = useUnitFormatter();
  const { draft } = state;
  const selectedLegIndex = getSelectedLegIndex(state);
  const lines = useMemo(
    () => createEditorLines(draft, selectedLegIndex),
    [draft, selectedLegIndex]
  );
  const markers = createEditorMarkers(state, viewport, formatter);

  function handlePress(position: Position): void {
    const metersPerPixel = computeMetersPerPixel(position.lat, viewport?.zoom ?? DRAWING_ZOOM);
    onUpdate((current) => pressMap(current, position, metersPerPixel));
  }

  function handleMarkerPress(markerId: string): void {
    const { target, position } = markers.find(({ id }) => id === markerId) ?? {};
    if (target) onUpdate((current) => setSelection(current, target));
    else if (position) handlePress(position);
  }

  function handleMarkerDragEnd(markerId: string, position: Position): void {
    const target = markers.find(({ id }) => id === markerId)?.target;
    if (target) onUpdate((current) => dropMarker(current, target, position));
  }

  return (
    <MapView
      camera={camera}
      coveredInsets={coveredInsets}
      tilePack={tilePack}
      lines={lines}
      markers={markers}
      onPress={handlePress}
      onMarkerPress={handleMarkerPress}
      onMarkerDragEnd={handleMarkerDragEnd}
      onViewportChange={onViewportChange}
    />
  );
}
