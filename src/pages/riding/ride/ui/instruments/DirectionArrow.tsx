import { measureTurnDeg } from '@dustbook/core/geometry';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

const ROTATION_DURATION_MS = 400;
/** With a sharper bend the head would merge with the shaft. */
const MAX_BEND_DEG = 125;
const VIEW_BOX = '0 0 100 100';
const SHAFT_PROPS = { strokeWidth: 15, strokeLinecap: 'round' } as const;

interface DirectionArrowProps {
  /** Rotates the whole arrow. */
  rotationDeg: number;
  /** Rotates its upper half. */
  bendDeg: number;
  color: string;
}

/** Fills its parent, and turns to `angleDeg` the short way round. */
function RotatingLayer({
  angleDeg,
  children,
}: {
  angleDeg: number;
  children: ReactNode;
}): ReactElement {
  const rotationDeg = useSharedValue(angleDeg);
  const unwrappedTargetDeg = useRef(angleDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  useEffect(() => {
    unwrappedTargetDeg.current += measureTurnDeg(unwrappedTargetDeg.current, angleDeg);
    rotationDeg.set(withTiming(unwrappedTargetDeg.current, { duration: ROTATION_DURATION_MS }));
  }, [angleDeg, rotationDeg]);

  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>;
}

/** Fills its square parent. */
export function DirectionArrow({ rotationDeg, bendDeg, color }: DirectionArrowProps): ReactElement {
  return (
    <RotatingLayer angleDeg={rotationDeg}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path {...SHAFT_PROPS} d="M50 91V50" stroke={color} />
      </Svg>
      <RotatingLayer angleDeg={Math.max(-MAX_BEND_DEG, Math.min(MAX_BEND_DEG, bendDeg))}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path {...SHAFT_PROPS} d="M50 50V28" stroke={color} />
          <Path
            d="M50 2L67 27H33Z"
            fill={color}
            stroke={color}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </RotatingLayer>
    </RotatingLayer>
  );
}
