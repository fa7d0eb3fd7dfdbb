import type { Position } from '@dustbook/core/geometry';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useInitialCamera, useRiderPosition, type RiderPosition } from '@/features/locate-rider';
import type { MapCamera } from '@/shared/map';
import type { EditorStore } from '../editorState';
import { createDrawingCamera, findDraftCamera } from './editorCamera';

export interface CameraControl {
  camera: MapCamera;
  rider: RiderPosition;
  onShowRoute: () => void;
  onShowPosition: (position: Position) => void;
}

/** An edit never moves the camera. */
export function useEditorCamera(editorStore: EditorStore): CameraControl {
  const initialCamera = useInitialCamera();
  const rider = useRiderPosition();
  const hasStart = useStore(editorStore, ({ draft }) => draft.start !== null);
  const [camera, setCamera] = useState(() => findDraftCamera(editorStore.getState().draft));
  // `initialCamera` changes when a fix arrives, which must not move the map once drawing has begun.
  if (!camera && hasStart) setCamera(initialCamera);

  const moveCamera = (target: MapCamera | null): void =>
    setCamera((current) => target && { ...target, revision: (current?.revision ?? 0) + 1 });
  return {
    camera: camera ?? initialCamera,
    rider,
    onShowRoute: () => moveCamera(findDraftCamera(editorStore.getState().draft)),
    onShowPosition: (position) => moveCamera(createDrawingCamera(position)),
  };
}
