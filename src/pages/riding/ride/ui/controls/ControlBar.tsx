import { CORRECTION_STEP_M } from '@dustbook/core/navigation';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { RIDE_COMMANDS } from '../../model/rideCommands';
import { resolveModes } from '../../model/rideView';
import type { MapZoom } from '../../model/useMapZoom';
import { useReadings } from '../../model/useReadings';
import type { RideScreenProps } from '../rideScreenProps';
import { MODE_ICONS } from './modeIcons';
import { PanelButton } from './PanelButton';
import { UnlockButton } from './UnlockButton';

interface ControlBarProps extends RideScreenProps {
  mapZoom: MapZoom;
}

function TripmasterButtons({ onCommand }: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const distance = useUnitFormatter().formatShortDistance(CORRECTION_STEP_M).text;
  return (
    <>
      <PanelButton
        isRepeating
        label={t('riding.controls.decrease', { distance })}
        onPress={() => onCommand(RIDE_COMMANDS.decreaseCounter)}
      />
      <PanelButton
        isRepeating
        label={t('riding.controls.increase', { distance })}
        onPress={() => onCommand(RIDE_COMMANDS.increaseCounter)}
      />
      <PanelButton
        label={t('riding.controls.reset')}
        onPress={() => onCommand(RIDE_COMMANDS.resetPartial)}
      />
    </>
  );
}

function MapButtons({ mapZoom, route, onPreferencesChange }: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const { zoom, canZoomIn, canZoomOut, setZoom } = mapZoom;
  const { otherMode } = resolveModes(route, 'offRoad');
  return (
    <>
      <PanelButton
        icon={ZoomOut}
        label={t('riding.controls.zoomOut')}
        isDisabled={!canZoomOut}
        onPress={() => setZoom(zoom - 1)}
      />
      <PanelButton
        icon={ZoomIn}
        label={t('riding.controls.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={() => setZoom(zoom + 1)}
      />
      {otherMode && (
        <PanelButton
          icon={MODE_ICONS[otherMode]}
          label={t(`riding.menu.modes.${otherMode}`)}
          onPress={() => onPreferencesChange({ mode: otherMode })}
        />
      )}
    </>
  );
}

function NoteButtons({ route, readings, onCommand, onViewChange }: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const noteIndex = useReadings(readings, ({ currentNoteIndex }) => currentNoteIndex ?? 0);
  const note = route?.notes.at(noteIndex);
  const printedTotalM = note?.imported?.printedTotalM ?? note?.totalDistM ?? 0;
  const closeButtons = (): void => onViewChange({ areNoteControlsShown: false });
  return (
    <>
      <PanelButton
        isRepeating
        icon={ChevronUp}
        label={t('riding.controls.previousNote')}
        onPress={() => onCommand(RIDE_COMMANDS.previousNote)}
      />
      <PanelButton
        isRepeating
        icon={ChevronDown}
        label={t('riding.controls.nextNote')}
        onPress={() => onCommand(RIDE_COMMANDS.nextNote)}
      />
      <PanelButton
        flex={2}
        label={t('riding.controls.setTotal', { distance: formatDistance(printedTotalM, 2).value })}
        onPress={() => {
          onCommand({ type: 'set_total_to_note', noteIndex });
          closeButtons();
        }}
      />
      <PanelButton icon={X} label={t('common.close')} onPress={closeButtons} />
    </>
  );
}

function ControlButtons(props: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const { route, preferences, view, onViewChange } = props;
  const { mode } = resolveModes(route, preferences.mode);
  if (view.isLocked) return <UnlockButton onUnlock={() => onViewChange({ isLocked: false })} />;
  if (mode === 'roadbook' && view.areNoteControlsShown) return <NoteButtons {...props} />;
  return (
    <>
      {mode === 'offRoad' ? <MapButtons {...props} /> : <TripmasterButtons {...props} />}
      <PanelButton
        icon={Menu}
        label={t('riding.controls.menu')}
        onPress={() => onViewChange({ overlay: 'menu' })}
      />
    </>
  );
}

export function ControlBar(props: ControlBarProps): ReactElement {
  return (
    <View className="flex-row gap-sm p-sm">
      <ControlButtons {...props} />
    </View>
  );
}
