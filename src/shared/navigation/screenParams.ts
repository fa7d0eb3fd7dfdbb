import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordType } from '../sync';
import type { AccountParams } from './accountParams';
import type { ExploreParams } from './exploreParams';
import type { FilesParams } from './filesParams';
import type { GroupsParams } from './groupsParams';
import type { RidingParams } from './ridingParams';

export type TabParams = {
  Routes: { filter: RecordType } | undefined;
  Explore: undefined;
  Groups: undefined;
  Profile: undefined;
};

type RoutesParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  NewRoute: undefined;
  RouteDetail: { routeId: string };
  Conversion: { routeId: string };
  TrackDetail: { trackId: string };
  Roadbook: { routeId: string };
  /** Without either id, the editor starts empty. */
  RouteEditor: { routeId?: string; trackId?: string };
  OfflinePack: { routeId: string };
  OfflineStorage: undefined;
  SyncQueue: undefined;
};

export type ScreenParams = RoutesParams &
  AccountParams &
  ExploreParams &
  FilesParams &
  GroupsParams &
  RidingParams;

export type PageProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
