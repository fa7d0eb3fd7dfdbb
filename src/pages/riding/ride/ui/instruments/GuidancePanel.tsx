import Compass from 'lucide-react-native/icons/compass';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ReadingsStore } from '@/entities/ride';
import { fixedColors } from '@/shared/config';
import { i18n, useUnitFormatter } from '@/shared/i18n';
import { useViewSize } from '@/shared/map';
import { AppText, useColors } from '@/shared/ui';
import { selectGuidance, type Guidance } from '../../model/guidance';
import { useReadings } from '../../model/useReadings';
import { useWindowShape } from '../../model/useWindowShape';
import { DirectionArrow } from './DirectionArrow';

/** Relative to the height of the map below the panel. */
const PANEL_FLEX = 1.75;

function formatArrowLabel(angleDeg: number): string {
  const angle = Math.round(Math.abs(angleDeg));
  if (angle === 0) return i18n.t('riding.guidance.straight');
  return i18n.t(angleDeg < 0 ? 'riding.guidance.left' : 'riding.guidance.right', { angle });
}

const GuidanceSymbol = memo(function GuidanceSymbol({
  angleDeg,
  isRouteReturn,
}: Pick<Guidance, 'angleDeg' | 'isRouteReturn'>): ReactElement {
  const { accent } = useColors();
  const { size, onLayout } = useViewSize();
  const sideLength = size ? Math.min(size.width, size.height) : 0;
  const color = isRouteReturn ? fixedColors.panelYellow : accent;
  return (
    <View onLayout={onLayout} className="flex-1 items-center justify-center self-stretch">
      <View className="absolute" style={{ width: sideLength, height: sideLength }}>
        {angleDeg === null ? (
          <Compass size={sideLength} color={color} strokeWidth={1.5} />
        ) : (
          <View accessible role="img" aria-label={formatArrowLabel(angleDeg)} className="flex-1">
            <DirectionArrow
              rotationDeg={isRouteReturn ? angleDeg : 0}
              bendDeg={isRouteReturn ? 0 : angleDeg}
              color={color}
            />
          </View>
        )}
      </View>
    </View>
  );
});

/** The arrow and the distance to the next corner or, off track, to the route. */
export function GuidancePanel({ readings }: { readings: ReadingsStore }): ReactElement {
  const formatter = useUnitFormatter();
  const { isLandscape, isCompact } = useWindowShape();
  const { distanceM, caption, ...symbolProps } = useReadings(readings, (values) =>
    selectGuidance(values, formatter)
  );
  const distance = formatter.formatShortDistance(distanceM);
  return (
    <View
      className={`items-center overflow-hidden px-md py-sm ${isLandscape ? 'flex-row' : ''}`}
      style={{ flex: PANEL_FLEX }}
    >
      <GuidanceSymbol {...symbolProps} />
      <View className={isLandscape ? 'w-2/3' : 'w-full'}>
        <AppText
          isTabular
          variant={isCompact ? 'instrumentLarge' : 'instrumentHuge'}
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          className="text-center"
        >
          {distance.value}
          <AppText variant="noteTotal" allowFontScaling={false}>{` ${distance.unit}`}</AppText>
        </AppText>
        <AppText
          variant={isLandscape ? 'button' : 'appBar'}
          color="secondary"
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={isLandscape ? 2 : 1}
          className="text-center"
        >
          {isLandscape ? caption.replace(' · ', '\n') : caption}
        </AppText>
      </View>
    </View>
  );
}
