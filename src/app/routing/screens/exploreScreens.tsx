import { BlockedRidersPage } from '@/pages/explore/blocked-riders';
import { PlaceDetailPage } from '@/pages/explore/place-detail';
import { PlaceEditorPage } from '@/pages/explore/place-editor';
import { ShareDetailPage } from '@/pages/explore/share-detail';
import { ShareSheetPage } from '@/pages/explore/share-sheet';
import { SHEET_OPTIONS, Stack } from '../stack';

export const exploreScreens = (
  <>
    <Stack.Screen name="ShareDetail" component={ShareDetailPage} />
    <Stack.Screen name="ShareSheet" component={ShareSheetPage} options={SHEET_OPTIONS} />
    <Stack.Screen name="PlaceDetail" component={PlaceDetailPage} />
    <Stack.Screen name="PlaceEditor" component={PlaceEditorPage} />
    <Stack.Screen name="BlockedRiders" component={BlockedRidersPage} />
  </>
);
