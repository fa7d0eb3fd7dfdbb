import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '@/shared/ui';
import { useWindowShape } from '../model/useWindowShape';

interface RideLayoutProps {
  instruments: ReactNode;
  /** The notes or the map. It fills the remaining height, or the right side in landscape. */
  content: ReactNode;
  controls: ReactNode;
  /** Covers everything else. */
  overlay: ReactNode;
  /** The width of the instruments in landscape, relative to that of `content`. */
  panelFlex: number;
  /** Only `controls` receives touches. */
  isLocked: boolean;
}

/** The instrument panel is black by day and by night. */
export function RideLayout({
  instruments,
  content,
  controls,
  overlay,
  panelFlex,
  isLocked,
}: RideLayoutProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isLandscape } = useWindowShape();
  const pointerEvents = isLocked ? 'none' : 'auto';
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      <View
        className="flex-1"
        style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
      >
        <View aria-hidden={Boolean(overlay)} className="flex-1 flex-row">
          <View style={{ flex: panelFlex }}>
            <View className="flex-1" pointerEvents={pointerEvents}>
              {instruments}
              {!isLandscape && content}
            </View>
            {controls}
          </View>
          {isLandscape && (
            <View className="flex-1 border-l border-border" pointerEvents={pointerEvents}>
              {content}
            </View>
          )}
        </View>
        {overlay ? <View className="absolute inset-0 bg-black p-sm">{overlay}</View> : null}
      </View>
    </ThemeScope>
  );
}
