import type { ReactElement } from 'react';
import { useTripForm } from '@/pages/groups/trip-form/model/tripForm';
import { RoutePickerSheet } from '@/pages/groups/trip-form/ui/RoutePickerSheet';
import {
  TripFormScreen,
  type TripFormScreenProps,
} from '@/pages/groups/trip-form/ui/TripFormScreen';
import type { RouteSummary } from '@/shared/api';
import { sampleTrip } from '../../fixtures/sampleGroups';
import {
  sampleDraftRoute,
  sampleRoadbookOnlyRoute,
  sampleRoute,
} from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const sharedCopy = { ...sampleRoute, id: 'copy', name: 'Old mine road', sourceShareId: 'share' };
const sampleRoutes = [sampleDraftRoute, sampleRoute, sharedCopy, sampleRoadbookOnlyRoute];

function TripForm(props: Partial<TripFormScreenProps>): ReactElement {
  const form = useTripForm(props.trip);
  return (
    <TripFormScreen
      form={form}
      routes={sampleRoutes}
      isRouteLocked={false}
      canScoreWaypoints
      isBusy={false}
      onSubmit={form.handleSubmit(ignoreEvent)}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

function RoutePicker({ routes }: { routes: RouteSummary[] }): ReactElement {
  return (
    <>
      <TripForm />
      <RoutePickerSheet
        routes={routes}
        selectedRouteId={sampleRoute.id}
        onSelect={ignoreEvent}
        onClose={ignoreEvent}
      />
    </>
  );
}

export default {
  new: () => <TripForm />,
  'no-waypoints': () => <TripForm trip={sampleTrip} canScoreWaypoints={false} />,
  'with-results': () => <TripForm trip={sampleTrip} isRouteLocked />,
  'route-picker': () => <RoutePicker routes={sampleRoutes} />,
  'no-routes': () => <RoutePicker routes={[]} />,
} satisfies GalleryStates;
