import type { Bounds, Position } from '@dustbook/core/geometry';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShareCard, type ShareActions, type ShareList } from '@/entities/share';
import { LocateButton, type RiderPosition } from '@/features/locate-rider';
import type { ExploreItem } from '@/shared/api';
import { MAP_SCHEME, mapColors, sizes } from '@/shared/config';
import { i18n, getErrorMessage } from '@/shared/i18n';
import { decodeOutline } from '@/shared/lib/lines';
import { createCasedLines, MapView, type MapCamera, type MapMarker } from '@/shared/map';
import { Banner, Pill, ThemeScope, useTabContentStyle } from '@/shared/ui';
import { getNextSelectedId, listOverlappingIds } from '../model/markerSelection';

const RIDER_ZOOM = 11;

export interface ResultMapProps {
  results: ShareList;
  /** Identifies the search. When it changes, the map returns to `camera`. */
  resultsKey: string;
  camera: MapCamera;
  rider: RiderPosition;
  shareActions: ShareActions;
  onChangeMapBounds: (bounds: Bounds) => void;
}

function createMarkers(shares: ExploreItem[], riderPosition: Position | null): MapMarker[] {
  const shareMarkers = shares.flatMap(({ id, kind, name, position }) =>
    position ? { id, kind, position, accessibilityLabel: name } : []
  );
  if (!riderPosition) return shareMarkers;

  const accessibilityLabel = i18n.t('explore.map.rider');
  return [
    { id: 'rider', kind: 'rider', position: riderPosition, accessibilityLabel },
    ...shareMarkers,
  ];
}

interface MapStatusProps {
  results: ShareList;
  /** The number of shares at the selected marker. */
  overlapCount: number;
}

function MapStatus({ results, overlapCount }: MapStatusProps): ReactElement {
  const { t } = useTranslation();
  const { state, error, hasNextPage, refetch } = results;
  if (error)
    return <Banner icon={CloudOff} message={getErrorMessage(error)} onPress={() => refetch()} />;

  function getLabel(): string {
    if (state.status !== 'ready') return t('common.loading');
    if (overlapCount > 1) return t('explore.map.overlap', { overlapCount });
    if (hasNextPage) return t('explore.map.zoomIn');
    return t('explore.map.resultCount', { count: state.data.length });
  }
  return (
    <View pointerEvents="none" className="self-start">
      <ThemeScope scheme={MAP_SCHEME} className="">
        <Pill tone="strong" label={getLabel()} />
      </ThemeScope>
    </View>
  );
}

export function ResultMap({
  results,
  resultsKey,
  camera,
  rider,
  shareActions,
  onChangeMapBounds,
}: ResultMapProps): ReactElement {
  const bottomInset = Number(useTabContentStyle().paddingBottom);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [located, setLocated] = useState<{ center: Position; resultsKey: string } | null>(null);

  const shares = results.state.status === 'ready' ? results.state.data : [];
  const selectedShare = shares.find(({ id }) => id === selectedId);
  const outline = selectedShare?.outline;
  const lines = useMemo(
    () => (outline ? createCasedLines('selection', decodeOutline(outline), mapColors.accent) : []),
    [outline]
  );

  return (
    <View className="flex-1 overflow-hidden border-t border-divider bg-sand">
      <MapView
        camera={
          located?.resultsKey === resultsKey ? { center: located.center, zoom: RIDER_ZOOM } : camera
        }
        coveredInsets={{ top: sizes.appBar, bottom: bottomInset }}
        lines={lines}
        markers={createMarkers(shares, rider.position)}
        onPress={() => setSelectedId(null)}
        onMarkerPress={(markerId) => setSelectedId(getNextSelectedId(shares, markerId, selectedId))}
        onViewportChange={({ bounds }) => onChangeMapBounds(bounds)}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-lg top-md flex-row items-center gap-sm"
      >
        <View pointerEvents="box-none" className="flex-1">
          <MapStatus
            results={results}
            overlapCount={listOverlappingIds(shares, selectedId).length}
          />
        </View>
        <LocateButton rider={rider} onLocated={(center) => setLocated({ center, resultsKey })} />
      </View>
      {selectedShare && (
        <View className="absolute inset-x-lg mb-xl" style={{ bottom: bottomInset }}>
          <ShareCard isCompact share={selectedShare} {...shareActions} />
        </View>
      )}
    </View>
  );
}
