import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RoadbookWarning } from '@/entities/route';
import { Icon, ThemeScope, useThemeScheme } from '@/shared/ui';
import { resolveModes } from '../model/rideView';
import { useMapZoom } from '../model/useMapZoom';
import { ControlBar } from './controls/ControlBar';
import { EndConfirmation } from './controls/EndConfirmation';
import { RideMenu } from './controls/RideMenu';
import { AlertBar } from './instruments/AlertBar';
import { Counters } from './instruments/Counters';
import { GuidancePanel } from './instruments/GuidancePanel';
import { InstrumentRow } from './instruments/InstrumentRow';
import { StatusRow } from './instruments/StatusRow';
import { RiderMap } from './RiderMap';
import { RideLayout } from './RideLayout';
import type { RideScreenProps } from './rideScreenProps';
import { UpcomingNotes } from './UpcomingNotes';

/** A map needs less width than the notes. */
const PANEL_FLEX_BESIDE_MAP = 1.6;

/** It reads no value of `readings` itself, so a fix does not render it. */
export function RideScreen(props: RideScreenProps): ReactElement {
  const { route, readings, tilePack, view, preferences, onViewChange, onCommand, onEnd } = props;
  const { t } = useTranslation();
  const appScheme = useThemeScheme();
  const mapZoom = useMapZoom(tilePack);
  const { mode } = resolveModes(route, preferences.mode);
  const showNoteControls = useCallback(
    () => onViewChange({ areNoteControlsShown: true }),
    [onViewChange]
  );

  const instruments = (
    <>
      <StatusRow
        readings={readings}
        isLocked={view.isLocked}
        onLock={() => onViewChange({ isLocked: true })}
      />
      {mode === 'offRoad' ? (
        <GuidancePanel readings={readings} />
      ) : (
        <Counters readings={readings} onCommand={onCommand} />
      )}
      <InstrumentRow readings={readings} mode={mode} />
      <AlertBar
        readings={readings}
        hasRoute={route !== null}
        onFinishPress={() => onViewChange({ overlay: 'endConfirmation' })}
      />
    </>
  );
  const content = (
    <ThemeScope
      scheme={preferences.display === 'auto' ? appScheme : preferences.display}
      className="flex-1 overflow-hidden bg-background"
    >
      {route && mode === 'roadbook' ? (
        <UpcomingNotes route={route} readings={readings} onPress={showNoteControls} />
      ) : (
        <RiderMap route={route} readings={readings} tilePack={tilePack} zoom={mapZoom.zoom} />
      )}
      {route && view.isWarningShown && (
        <Pressable
          role="button"
          aria-label={`${t('routes.warning.title')} ${t('routes.warning.message')}`}
          accessibilityHint={t('common.dismiss')}
          onPress={() => onViewChange({ isWarningShown: false })}
          className="absolute inset-x-sm bottom-sm min-h-ridingTouch flex-row items-center rounded-control border border-warning bg-warningTint pr-md active:opacity-70"
        >
          <View className="flex-1">
            <RoadbookWarning />
          </View>
          <Icon icon={X} size="lg" color="warning" />
        </Pressable>
      )}
    </ThemeScope>
  );
  const overlays = {
    menu: <RideMenu {...props} />,
    endConfirmation: (
      <EndConfirmation
        readings={readings}
        onConfirm={onEnd}
        onCancel={() => onViewChange({ overlay: null })}
      />
    ),
  };
  return (
    <RideLayout
      instruments={instruments}
      content={content}
      controls={<ControlBar {...props} mapZoom={mapZoom} />}
      panelFlex={mode === 'roadbook' ? 1 : PANEL_FLEX_BESIDE_MAP}
      overlay={view.overlay && overlays[view.overlay]}
      isLocked={view.isLocked}
    />
  );
}
