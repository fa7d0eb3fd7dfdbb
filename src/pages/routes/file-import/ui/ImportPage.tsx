import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageProps } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import { useDocumentReader } from '../model/useDocumentReader';
import type { SavedImport } from '../model/useSaveImport';
import { ImportForm } from './ImportForm';
import { ReadingScreen } from './ReadingScreen';

export function ImportPage({ navigation, route: { params } }: PageProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { state, pickFile, cancelReading, previewFile } = useDocumentReader(
    params?.fileUrl,
    navigation.goBack
  );

  function showSavedImport({ routeIds, placeCount }: SavedImport): void {
    if (routeIds.length === 1) {
      navigation.replace('RouteDetail', { routeId: routeIds[0] });
    } else if (routeIds.length > 1) {
      toast.showMessage(t('files.import.routesSaved', { count: routeIds.length }));
      navigation.popTo('Home', { screen: 'Routes', params: { filter: 'route' } });
    } else {
      toast.showMessage(t('files.import.placesSaved', { count: placeCount }));
      navigation.popTo('Home', { screen: 'Routes', params: { filter: 'place' } });
    }
  }

  if (state.status === 'read')
    return <ImportForm file={state.file} onBack={navigation.goBack} onSaved={showSavedImport} />;
  return (
    <ReadingScreen
      state={state}
      onBack={navigation.goBack}
      onPickFile={pickFile}
      onCancel={cancelReading}
      onPreviewFile={previewFile}
    />
  );
}
