import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Flag from 'lucide-react-native/icons/flag';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/shared/ui';
import { DISPLAYS, ORIENTATIONS } from '../../model/ridePreferences';
import { resolveModes } from '../../model/rideView';
import { useReadings } from '../../model/useReadings';
import type { RideScreenProps } from '../rideScreenProps';
import { MenuTile } from './MenuTile';
import { MODE_ICONS } from './modeIcons';
import { PanelButton } from './PanelButton';

function getNextValue<Value>(values: readonly Value[], currentValue: Value): Value {
  return values[(values.indexOf(currentValue) + 1) % values.length];
}

function RoadbookTiles({ readings, onCommand, onViewChange }: RideScreenProps): ReactElement {
  const { t } = useTranslation();
  const isAutomaticAdvance = useReadings(readings, (values) => values.isAutomaticAdvance);
  return (
    <>
      <MenuTile
        icon={ListOrdered}
        label={t('riding.menu.stepNotes')}
        onPress={() => onViewChange({ overlay: null, areNoteControlsShown: true })}
      />
      <MenuTile
        icon={ChevronsDown}
        label={t('riding.menu.automaticAdvance')}
        value={t(isAutomaticAdvance ? 'riding.menu.on' : 'riding.menu.off')}
        onPress={() => onCommand({ type: 'set_automatic_advance', isEnabled: !isAutomaticAdvance })}
      />
    </>
  );
}

function PreferenceTiles({ preferences, onPreferencesChange }: RideScreenProps): ReactElement {
  const { t } = useTranslation();
  const { display, orientation, isSoundOn } = preferences;
  return (
    <>
      <MenuTile
        icon={SunMoon}
        label={t('riding.menu.display')}
        value={t(`riding.menu.displays.${display}`)}
        onPress={() => onPreferencesChange({ display: getNextValue(DISPLAYS, display) })}
      />
      <MenuTile
        icon={RotateCw}
        label={t('riding.menu.orientation')}
        value={t(`riding.menu.orientations.${orientation}`)}
        onPress={() =>
          onPreferencesChange({ orientation: getNextValue(ORIENTATIONS, orientation) })
        }
      />
      <MenuTile
        icon={isSoundOn ? Volume2 : VolumeX}
        label={t('riding.menu.sounds')}
        value={t(isSoundOn ? 'riding.menu.on' : 'riding.menu.off')}
        onPress={() => onPreferencesChange({ isSoundOn: !isSoundOn })}
      />
    </>
  );
}

export function RideMenu(props: RideScreenProps): ReactElement {
  const { route, preferences, onViewChange, onPreferencesChange, onOpenRemoteKeys } = props;
  const { t } = useTranslation();
  const { mode, otherMode } = resolveModes(route, preferences.mode);
  return (
    <View role="dialog" aria-modal aria-label={t('riding.controls.menu')} className="flex-1 gap-xs">
      <AppText role="heading" variant="headline" numberOfLines={1} className="p-xs">
        {route?.name ?? t('riding.unsaved.recording')}
      </AppText>
      <ScrollView
        className="-mx-xs"
        contentContainerClassName="grow flex-row flex-wrap content-stretch"
      >
        {otherMode && (
          <MenuTile
            icon={MODE_ICONS[otherMode]}
            label={t(`riding.menu.modes.${otherMode}`)}
            onPress={() => {
              onPreferencesChange({ mode: otherMode });
              onViewChange({ overlay: null });
            }}
          />
        )}
        {mode === 'roadbook' && <RoadbookTiles {...props} />}
        <PreferenceTiles {...props} />
        <MenuTile icon={Gamepad2} label={t('riding.remote.title')} onPress={onOpenRemoteKeys} />
        <MenuTile
          isDestructive
          icon={Flag}
          label={t('riding.end.confirm')}
          onPress={() => onViewChange({ overlay: 'endConfirmation' })}
        />
      </ScrollView>
      <View className="flex-row">
        <PanelButton
          isAccented
          label={t('riding.menu.close')}
          onPress={() => onViewChange({ overlay: null })}
        />
      </View>
    </View>
  );
}
