import { useState } from 'react';
import { useStore } from 'zustand';
import { useInitialCamera, useRiderPosition } from '@/features/locate-rider';
import type { MapCamera } from '@/shared/map';
import type { EditorStore } from '../editorState';
import { createDrawingCamera, findDraftCamera } from './editorCamera';

export interface CameraControl {
  camera: MapCamera;
  isLocating: boolean;
  onShowRoute: () => void;
  onShowPosition: () => void;
}

/** An edit never moves the camera. */
export function useEditorCamera(editorStore: EditorStore): CameraControl {
  const initialCamera = useInitialCamera();
  const { isRequesting, requestPosition } = useRiderPosition();
  const hasStart = useStore(editorStore, ({ draft }) => draft.start !== null);
  const [camera, setCamera] = useState(() => findDraftCamera(editorStore.getState().draft));
  // `initialCamera` changes when a fix arrives, which must not move the map once drawing has begun.
  if (!camera && hasStart) setCamera(initialCamera);

  const moveCamera = (target: MapCamera | null): void =>
    setCamera((current) => target && { ...target, revision: (current?.revision ?? 0) + 1 });
  return {
    camera: camera ?? initialCamera,
    isLocating: isRequesting,
    onShowRoute: () => moveCamera(findDraftCamera(editorStore.getState().draft)),
    onShowPosition: () => requestPosition((position) => moveCamera(createDrawingCamera(position))),
  };
}
