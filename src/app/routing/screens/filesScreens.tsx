import { StackActions, useNavigation } from '@react-navigation/native';
import { ImportPage } from '@/pages/routes/file-import';
import { ExportPage } from '@/pages/routes/route-export';
import { StoredFilesPage } from '@/pages/routes/stored-files';
import { useIncomingUrl } from '@/shared/linking';
import { SHEET_OPTIONS, Stack } from '../stack';

export const filesScreens = (
  <>
    <Stack.Screen name="Import" component={ImportPage} />
    <Stack.Screen name="Export" component={ExportPage} options={SHEET_OPTIONS} />
    <Stack.Screen name="StoredFiles" component={StoredFilesPage} />
  </>
);

function parseFileUrl(url: string): string | null {
  return /^(file|content):\/\//.test(url) ? url : null;
}

/** Opens Import for a file that another app has sent with "Open with Dustbook". */
export function FilesEffects(): null {
  const navigation = useNavigation();
  useIncomingUrl(parseFileUrl, (fileUrl) =>
    navigation.dispatch(StackActions.push('Import', { fileUrl }))
  );
  return null;
}
