import { queueCleanupModule } from '../common/jobs/queueCleanup';
import type { ServerModule } from '../common/serverModule';
import { accountModule } from './account/router';
import { authModule } from './auth/router';
import { exploreModule } from './explore/router';
import { exportsModule } from './exports/router';
import { filesModule } from './files/router';
import { groupsModule } from './groups/router';
import { healthModule } from './health/router';
import { legsModule } from './legs/router';
import { notesModule } from './notes/router';
import { offlinePacksModule } from './offline-packs/router';
import { placesModule } from './places/router';
import { ridesModule } from './rides/router';
import { routePlansModule } from './route-plans/router';
import { routesModule } from './routes/router';
import { sharesModule } from './shares/router';
import { subscriptionsModule } from './subscriptions/router';
import { syncModule } from './sync/router';
import { thumbnailsModule } from './thumbnails/router';
import { tracksModule } from './tracks/router';
import { tripsModule } from './trips/router';
import { usersModule } from './users/router';

export const serverModules: ServerModule[] = [
  healthModule,
  tracksModule,
  authModule,
  usersModule,
  accountModule,
  subscriptionsModule,
  syncModule,
  routesModule,
  routePlansModule,
  notesModule,
  legsModule,
  ridesModule,
  filesModule,
  exportsModule,
  thumbnailsModule,
  offlinePacksModule,
  placesModule,
  sharesModule,
  exploreModule,
  groupsModule,
  tripsModule,
  queueCleanupModule,
];
