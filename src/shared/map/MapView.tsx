import type { ReactElement } from 'react';
import { getServices } from '../platform';
import type { MapViewProps } from './mapViewProps';

/** Fills its parent with the map that the entry point has passed in. */
export function MapView(props: MapViewProps): ReactElement {
  const { MapComponent } = getServices();
  return <MapComponent {...props} />;
}
