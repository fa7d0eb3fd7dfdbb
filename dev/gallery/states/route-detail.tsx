import type { ReactElement } from 'react';
import { RouteDetailScreen } from '@/pages/routes/route-detail/ui/RouteDetailScreen';
import { RouteDialog, type RouteDialogName } from '@/pages/routes/route-detail/ui/RouteDialog';
import type { Route } from '@/shared/api';
import { PendingScreen } from '@/shared/ui';
import {
  LONG_NAME,
  sampleDraftRoute,
  sampleRoadbookOnlyRoute,
  sampleRoute,
} from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function RouteDetail(props: {
  route: Route;
  isOffline?: boolean;
  isPremiumLocked?: boolean;
}): ReactElement {
  return (
    <RouteDetailScreen
      tilePack={null}
      isOffline={false}
      isPremiumLocked={false}
      onBack={ignoreEvent}
      onConvert={ignoreEvent}
      onShowConversion={ignoreEvent}
      onRestorePreviousVersion={ignoreEvent}
      onEdit={ignoreEvent}
      onShare={ignoreEvent}
      onOpenRoadbook={ignoreEvent}
      onNavigate={ignoreEvent}
      onOpenOfflinePack={ignoreEvent}
      onExport={ignoreEvent}
      onRename={ignoreEvent}
      onDelete={ignoreEvent}
      {...props}
    />
  );
}

const routeWithNotices: Route = {
  ...sampleRoute,
  name: LONG_NAME,
  hasConversionFailed: true,
  detachedItems: [{ kind: 'waypoint', label: 'Old well' }],
  accessWarnings: [{ startDistM: 4200, endDistM: 4900, restriction: 'private' }],
};

function WithDialog({ name }: { name: RouteDialogName }): ReactElement {
  const route = { ...sampleRoute, name: LONG_NAME, version: 2 };
  return (
    <>
      <RouteDetail route={route} />
      <RouteDialog
        name={name}
        route={route}
        onChangeDialog={ignoreEvent}
        onConvert={ignoreEvent}
        onRestorePreviousVersion={ignoreEvent}
        onRename={ignoreEvent}
        onDelete={ignoreEvent}
      />
    </>
  );
}

export default {
  ready: () => <RouteDetail route={sampleRoute} />,
  locked: () => <RouteDetail route={sampleRoute} isPremiumLocked />,
  draft: () => <RouteDetail route={sampleDraftRoute} />,
  offline: () => <RouteDetail route={{ ...sampleDraftRoute, status: 'converting' }} isOffline />,
  notices: () => <RouteDetail route={routeWithNotices} />,
  'roadbook-only': () => <RouteDetail route={sampleRoadbookOnlyRoute} />,
  'roadbook-only-empty': () => (
    <RouteDetail route={{ ...sampleRoadbookOnlyRoute, notes: [], noteCount: 0, distanceM: 0 }} />
  ),
  menu: () => <WithDialog name="menu" />,
  'convert-again': () => <WithDialog name="convert" />,
  rename: () => <WithDialog name="rename" />,
  delete: () => <WithDialog name="delete" />,
  loading: () => <PendingScreen title="Route" state={{ status: 'loading' }} onBack={ignoreEvent} />,
  deleted: () => (
    <PendingScreen title="Route" state={{ status: 'ready', data: null }} onBack={ignoreEvent} />
  ),
} satisfies GalleryStates;
