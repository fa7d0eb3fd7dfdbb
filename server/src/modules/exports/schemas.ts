import { z } from 'zod';
import type { Route } from '../routes/schemas';

export const exportQuerySchema = z.object({ format: z.enum(['gpx', 'openrally']) });
export type ExportFormat = z.infer<typeof exportQuerySchema>['format'];

export type ExportedRoute = Pick<
  Route,
  'name' | 'geometry' | 'segments' | 'notes' | 'waypoints' | 'speedZones'
>;
