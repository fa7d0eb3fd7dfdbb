import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { PendingScreen } from '@/shared/ui';
import { useOpenedEditor } from '../model/useOpenedEditor';
import { NoLineScreen } from './NoLineScreen';
import { OpenedEditorPage } from './OpenedEditorPage';

export function RouteEditorPage({ navigation, route }: PageProps<'RouteEditor'>): ReactElement {
  const { t } = useTranslation();
  const editorQuery = useOpenedEditor(route);
  if (!editorQuery.data)
    return (
      <PendingScreen
        title={t('editor.title')}
        state={getLoadState(editorQuery)}
        onBack={navigation.goBack}
      />
    );

  const editedRoute = editorQuery.data.source.route;
  if (editedRoute?.roadbookOnly)
    return (
      <NoLineScreen
        onBack={navigation.goBack}
        onOpenRoadbook={() => navigation.replace('Roadbook', { routeId: editedRoute.id })}
      />
    );
  return <OpenedEditorPage editor={editorQuery.data} navigation={navigation} />;
}
