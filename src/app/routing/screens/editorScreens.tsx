import { RouteEditorPage, useDraftCleanup } from '@/pages/routes/route-editor';
import { Stack } from '../stack';

export const editorScreens = (
  // On iOS the back gesture would compete with panning the map.
  <Stack.Screen
    name="RouteEditor"
    component={RouteEditorPage}
    options={{ gestureEnabled: false }}
  />
);

export function EditorEffects(): null {
  useDraftCleanup();
  return null;
}
