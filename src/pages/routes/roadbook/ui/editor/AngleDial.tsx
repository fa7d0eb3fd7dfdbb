import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '@/shared/config';
import { i18n } from '@/shared/i18n';
import { AppText, Icon } from '@/shared/ui';
import {
  BUTTON_STEP_DEG,
  DRAG_STEP_DEG,
  measureDialAngleDeg,
  stepAngleDeg,
} from '../../model/dialAngle';
import { DIAL_RADIUS, DialFace } from './DialFace';

/** The dial and the line of text above it. */
export const DIAL_SECTION_HEIGHT = 2 * DIAL_RADIUS + spacing['3xl'];

interface AngleDialProps {
  angleDeg: number;
  onChange: (angleDeg: number) => void;
}

function describeAngle(angleDeg: number): string {
  if (angleDeg === 0) return i18n.t('roadbook.editor.angleStraight');
  const key = angleDeg < 0 ? 'roadbook.editor.angleLeft' : 'roadbook.editor.angleRight';
  return i18n.t(key, { angleDeg: Math.abs(angleDeg) });
}

function StepButton({
  angleDeg,
  stepDeg,
  onChange,
}: AngleDialProps & { stepDeg: number }): ReactElement {
  const { t } = useTranslation();
  const isLeft = stepDeg < 0;
  return (
    <Pressable
      role="button"
      aria-label={t(isLeft ? 'roadbook.editor.turnLeft' : 'roadbook.editor.turnRight', {
        stepDeg: Math.abs(stepDeg),
      })}
      onPress={() => onChange(stepAngleDeg(angleDeg, stepDeg))}
      className="h-ridingTouch w-ridingTouch items-center justify-center rounded-pill border border-border active:opacity-60"
    >
      <Icon icon={isLeft ? RotateCcw : RotateCw} size="lg" />
    </Pressable>
  );
}

/** Sets the angle by a tap or a drag anywhere on the dial, by two buttons, or by a screen reader's swipe. */
export function AngleDial({ angleDeg, onChange }: AngleDialProps): ReactElement {
  const { t } = useTranslation();

  function handleTouch({ x, y }: { x: number; y: number }): void {
    const touchAngleDeg = measureDialAngleDeg(x - DIAL_RADIUS, y - DIAL_RADIUS);
    if (touchAngleDeg !== null && touchAngleDeg !== angleDeg) onChange(touchAngleDeg);
  }

  // Without a minimum distance, the dial takes the gesture before the sheet starts to scroll.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);
  return (
    <View className="gap-sm">
      <AppText aria-hidden variant="cardTitle" isTabular className="text-center">
        {describeAngle(angleDeg)}
      </AppText>
      <View className="flex-row items-center justify-between">
        <StepButton angleDeg={angleDeg} stepDeg={-BUTTON_STEP_DEG} onChange={onChange} />
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            collapsable={false}
            accessibilityRole="adjustable"
            aria-label={t('roadbook.editor.angle')}
            aria-valuetext={describeAngle(angleDeg)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              onChange(
                stepAngleDeg(angleDeg, actionName === 'increment' ? DRAG_STEP_DEG : -DRAG_STEP_DEG)
              )
            }
          >
            <DialFace angleDeg={angleDeg} />
          </View>
        </GestureDetector>
        <StepButton angleDeg={angleDeg} stepDeg={BUTTON_STEP_DEG} onChange={onChange} />
      </View>
    </View>
  );
}
