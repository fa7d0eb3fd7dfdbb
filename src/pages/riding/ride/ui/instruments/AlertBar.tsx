import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ReadingsStore } from '@/entities/ride';
import { colorsByScheme, fixedColors, iconSizes, sizes } from '@/shared/config';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText } from '@/shared/ui';
import { selectAlert, type RideAlert } from '../../model/rideAlert';
import { useReadings } from '../../model/useReadings';
import { useWindowShape } from '../../model/useWindowShape';

interface AlertStyle {
  backgroundColor: string;
  color: string;
  icon?: LucideIcon;
}

const { black, white, signRed, panelYellow } = fixedColors;
const { light, dark } = colorsByScheme;

const ALERT_STYLES: Record<RideAlert['kind'], AlertStyle> = {
  searching: { backgroundColor: dark.muted, color: white, icon: SatelliteDish },
  signalLost: { backgroundColor: panelYellow, color: black, icon: SatelliteDish },
  offTrack: { backgroundColor: signRed, color: white, icon: TriangleAlert },
  overLimit: { backgroundColor: signRed, color: white },
  speedZone: { backgroundColor: light.speedZone, color: black },
  storageFull: { backgroundColor: panelYellow, color: black, icon: HardDrive },
  finished: { backgroundColor: light.success, color: white, icon: Flag },
  none: { backgroundColor: dark.surface, color: dark.secondary },
};

interface AlertBarProps {
  readings: ReadingsStore;
  hasRoute: boolean;
  onFinishPress: () => void;
}

function SpeedSign({ limitKmh }: { limitKmh: number }): ReactElement {
  const { t } = useTranslation();
  const limit = useUnitFormatter().formatSpeed(limitKmh);
  return (
    <View className="h-chip min-w-chip items-center justify-center rounded-pill bg-white px-2xs">
      <AppText
        variant="cardTitle"
        allowFontScaling={false}
        aria-label={t('riding.alerts.speedLimit', { speed: limit.text })}
        style={{ color: black }}
      >
        {limit.value}
      </AppText>
    </View>
  );
}

/** It keeps its height without an alert, so that the notes never move while the rider reads them. */
export function AlertBar({ readings, hasRoute, onFinishPress }: AlertBarProps): ReactElement {
  const formatter = useUnitFormatter();
  const { isCompact } = useWindowShape();
  const { kind, text, limitKmh } = useReadings(readings, (values) =>
    selectAlert(values, hasRoute, formatter)
  );
  const { backgroundColor, color, icon: Glyph } = ALERT_STYLES[kind];
  const bar = (
    <View
      accessible
      role={kind === 'none' ? 'group' : 'alert'}
      className={`flex-row items-center justify-center gap-md px-md ${isCompact ? 'h-avatar' : 'h-button'}`}
      style={{ backgroundColor }}
    >
      {Glyph && <Glyph size={iconSizes.lg} color={color} />}
      {limitKmh !== undefined && <SpeedSign limitKmh={limitKmh} />}
      <AppText
        isTabular
        variant="appBar"
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        className="shrink"
        style={{ color }}
      >
        {text}
      </AppText>
    </View>
  );
  if (kind !== 'finished') return bar;
  return (
    <Pressable
      role="button"
      aria-label={text}
      hitSlop={{ top: sizes.ridingTouch - sizes.avatar }}
      onPress={onFinishPress}
      className="active:opacity-70"
    >
      {bar}
    </Pressable>
  );
}
