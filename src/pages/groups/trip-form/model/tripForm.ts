import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Competition, type RouteSummary, type Trip } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { createNameSchema } from '@/shared/lib/forms';

const DEFAULT_START_HOUR = 9;

export interface TripFormValues {
  name: string;
  /** ISO 8601. */
  date: string;
  /** Empty until a route is selected. An existing trip then keeps its route version. */
  routeId: string;
  competition: Competition;
}

function createDefaultValues(trip?: Trip): TripFormValues {
  if (trip) return { name: trip.name, date: trip.date, routeId: '', competition: trip.competition };
  return {
    name: '',
    date: dayjs().add(1, 'day').hour(DEFAULT_START_HOUR).startOf('hour').toISOString(),
    routeId: '',
    competition: { enabled: true, scoreWaypoints: true, scoreTime: false },
  };
}

/** Without `trip`, the form creates one and requires a route. */
export function useTripForm(trip?: Trip): UseFormReturn<TripFormValues> {
  const schema = z.object({
    name: createNameSchema(),
    date: z.string(),
    routeId: trip ? z.string() : z.string().min(1, i18n.t('groups.form.routeRequired')),
    competition: Competition,
  });
  return useForm({ defaultValues: createDefaultValues(trip), resolver: zodResolver(schema) });
}

/** Returns why the server would refuse `route` for a trip, or null. */
export function getRouteRestriction(route: RouteSummary): 'sharedCopy' | 'draft' | null {
  if (route.sourceShareId !== null) return 'sharedCopy';
  return route.version === 0 ? 'draft' : null;
}
