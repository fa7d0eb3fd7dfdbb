import * as L from 'leaflet';
import { useEffect } from 'react';
import type { MapViewProps } from '@/shared/map';
import { getServices } from '@/shared/platform';

const MAX_PREVIEW_ZOOM = 17;
const MAX_DISPLAY_ZOOM = 19;

/** Reads tiles from the file store, as the phone's map does. */
class StoredTileLayer extends L.GridLayer {
  constructor(
    private readonly pathTemplate: string,
    options: L.GridLayerOptions
  ) {
    super(options);
  }

  protected override createTile(coordinates: L.Coords, done: L.DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.onload = () => {
      URL.revokeObjectURL(image.src);
      done(undefined, image);
    };
    getServices()
      .fileStore.readBytes(L.Util.template(this.pathTemplate, coordinates))
      .then((bytes) => (image.src = URL.createObjectURL(new Blob([bytes]))), done);
    return image;
  }
}

export function BaseLayer({
  map,
  tilePack,
}: {
  map: L.Map;
  tilePack: MapViewProps['tilePack'];
}): null {
  const { id, pathTemplate, minZoom, maxZoom = MAX_PREVIEW_ZOOM } = tilePack ?? {};
  useEffect(() => {
    const options = { minNativeZoom: minZoom, maxNativeZoom: maxZoom, maxZoom: MAX_DISPLAY_ZOOM };
    const layer = pathTemplate
      ? new StoredTileLayer(pathTemplate, options)
      : L.tileLayer(`${getServices().apiUrl}/dev/tiles/{z}/{x}/{y}`, options);
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, id, pathTemplate, minZoom, maxZoom]);
  return null;
}
