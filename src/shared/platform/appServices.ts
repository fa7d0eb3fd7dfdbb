import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Session } from '../api';
import type { MapViewProps } from '../map';
import type { FileStore, TokenStore } from '../storage';
import type { BillingService } from './billing';
import type { DatePickerProps } from './datePicker';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { RideDeviceService } from './rideDevice';

/** Everything that differs between the production and the development entry point. */
export interface AppServices {
  apiUrl: string;
  /** Replaces the default adapter of axios. */
  httpAdapter?: AxiosAdapter;
  /** Resolves to null when the rider cancels. */
  requestSession: () => Promise<Session | null>;
  fileStore: FileStore;
  tokenStore: TokenStore;
  documents: DocumentService;
  location: LocationService;
  rideDevice: RideDeviceService;
  billing: BillingService;
  MapComponent: ComponentType<MapViewProps>;
  DatePickerComponent: ComponentType<DatePickerProps>;
}

// A module variable and not a React context, because the background location task runs without React.
let appServices: AppServices | null = null;

export function setServices(services: AppServices): void {
  appServices = services;
}

export function getServices(): AppServices {
  if (!appServices) throw new Error('getServices was called before registerApp');
  return appServices;
}
