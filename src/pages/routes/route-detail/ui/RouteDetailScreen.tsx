import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileOutput from 'lucide-react-native/icons/file-output';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessNotices, RoadbookWarning, RouteMap } from '@/entities/route';
import type { Route } from '@/shared/api';
import type { MapInsets, TilePack } from '@/shared/map';
import { ActionTile, ElevationProfile, IconButton, MapLayout } from '@/shared/ui';
import { ConversionNotices } from './ConversionNotices';
import { JunctionsOnlySwitch } from './JunctionsOnlySwitch';
import { RoadbookCover } from './RoadbookCover';
import { RouteActionBar } from './RouteActionBar';
import { RouteDialog, type RouteDialogActions, type RouteDialogName } from './RouteDialog';
import { RouteOverview } from './RouteOverview';

interface RouteDetailScreenProps extends RouteDialogActions {
  route: Route;
  tilePack: TilePack | null;
  isOffline: boolean;
  isPremiumLocked: boolean;
  onBack: () => void;
  onShowConversion: () => void;
  onEdit: () => void;
  onShare: () => void;
  onOpenRoadbook: () => void;
  onNavigate: () => void;
  onOpenOfflinePack: () => void;
  onExport: () => void;
}

export function RouteDetailScreen(props: RouteDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { route, tilePack, isPremiumLocked } = props;
  const [dialog, setDialog] = useState<RouteDialogName | null>(null);
  const [isJunctionsOnly, setIsJunctionsOnly] = useState(route.junctionsOnly);
  const isConverted = route.version > 0 && !route.roadbookOnly;

  function renderMap(coveredInsets: MapInsets): ReactElement {
    if (route.roadbookOnly) return <RoadbookCover route={route} coveredInsets={coveredInsets} />;
    return <RouteMap route={route} tilePack={tilePack} coveredInsets={coveredInsets} />;
  }

  return (
    <>
      <MapLayout
        details={<ElevationProfile distanceM={route.distanceM} points={route.geometry} />}
        renderMap={renderMap}
        onBack={props.onBack}
        actions={
          <>
            {route.sourceShareId === null && (
              <IconButton
                isFloating
                icon={Share}
                label={t('common.share')}
                onPress={props.onShare}
              />
            )}
            <IconButton
              isFloating
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => setDialog('menu')}
            />
          </>
        }
        footer={<RouteActionBar {...props} onConvert={() => props.onConvert(isJunctionsOnly)} />}
      >
        <RouteOverview route={route} />
        <RoadbookWarning />
        <AccessNotices warnings={route.accessWarnings} />
        <ConversionNotices {...props} />
        {route.status === 'draft' && (
          <JunctionsOnlySwitch isOn={isJunctionsOnly} onChange={setIsJunctionsOnly} />
        )}
        <View className="flex-row">
          {isConverted && (
            <ActionTile
              icon={RefreshCw}
              label={t('routes.detail.convert')}
              onPress={() => setDialog('convert')}
            />
          )}
          {isConverted && (
            <ActionTile icon={Pencil} label={t('common.edit')} onPress={props.onEdit} />
          )}
          {!route.roadbookOnly && (
            <ActionTile
              icon={tilePack ? CircleCheck : Download}
              label={t('routes.detail.offline')}
              isLocked={isPremiumLocked && !tilePack}
              onPress={props.onOpenOfflinePack}
            />
          )}
          <ActionTile
            icon={FileOutput}
            label={t('routes.detail.export')}
            isLocked={isPremiumLocked}
            onPress={props.onExport}
          />
          <ActionTile icon={Trash} label={t('common.delete')} onPress={() => setDialog('delete')} />
        </View>
      </MapLayout>
      {dialog && <RouteDialog {...props} name={dialog} onChangeDialog={setDialog} />}
    </>
  );
}
