import type { Position } from '@dustbook/core/geometry';
import type { ReactElement } from 'react';
import { MapView, type MapInsets } from '@/shared/map';
import { createPlaceCamera, createPlaceMarker } from '../model/placeOverlays';

interface PlaceMapProps {
  position: Position;
  name: string;
  coveredInsets: MapInsets;
}

export function PlaceMap({ position, name, coveredInsets }: PlaceMapProps): ReactElement {
  return (
    <MapView
      camera={createPlaceCamera(position)}
      markers={[createPlaceMarker(position, name)]}
      coveredInsets={coveredInsets}
    />
  );
}
