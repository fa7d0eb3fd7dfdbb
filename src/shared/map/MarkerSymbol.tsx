import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedColors, iconSizes, mapColors } from '../config';
import { AppText } from '../ui';
import type { MapMarker } from './mapViewProps';

interface MarkerStyle {
  diameter: number;
  fillColor: string;
  borderColor?: string;
  icon?: LucideIcon;
}

const { white } = fixedColors;

const MARKER_STYLES: Record<MapMarker['kind'], MarkerStyle> = {
  start: { diameter: 16, fillColor: mapColors.success },
  finish: { diameter: 16, fillColor: mapColors.text },
  waypoint: { diameter: 24, fillColor: white, borderColor: mapColors.text },
  hit: { diameter: 26, fillColor: mapColors.success, icon: Check },
  missed: { diameter: 26, fillColor: mapColors.danger, icon: X },
  control: { diameter: 20, fillColor: white, borderColor: mapColors.tulipRoute },
  selected: { diameter: 30, fillColor: mapColors.tulipRoute },
  flag: { diameter: 30, fillColor: mapColors.text, icon: Flag },
  speedLimit: { diameter: 28, fillColor: white, borderColor: fixedColors.signRed },
  speedLimitEnd: { diameter: 18, fillColor: white, borderColor: fixedColors.signRed },
  place: { diameter: 34, fillColor: mapColors.success, icon: MapPin },
  track: { diameter: 34, fillColor: mapColors.accent, icon: Route },
  rider: { diameter: 32, fillColor: mapColors.tulipRoute, icon: Navigation2 },
};

/** The same drawing on every map, centred in a touch target. */
export function MarkerSymbol({ kind, text }: Pick<MapMarker, 'kind' | 'text'>): ReactElement {
  const { diameter, fillColor, borderColor = white, icon: Glyph } = MARKER_STYLES[kind];
  return (
    <View collapsable={false} className="h-touch w-touch items-center justify-center">
      <View
        className="items-center justify-center rounded-pill border-2"
        style={{ minWidth: diameter, height: diameter, backgroundColor: fillColor, borderColor }}
      >
        {Glyph && (
          <Glyph
            size={iconSizes.sm}
            color={white}
            fill={kind === 'rider' ? white : 'none'}
            strokeWidth={3}
          />
        )}
        {!Glyph && text !== undefined && (
          <AppText
            variant="badge"
            allowFontScaling={false}
            className="px-2xs"
            style={{ color: fillColor === white ? mapColors.text : white }}
          >
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}
