import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RouteSketch } from '@/entities/route';
import { SampleRoadbook } from '@/features/preview-roadbook';

/** A track, and the roadbook note that is made from it. */
export function ConversionIllustration(): ReactElement {
  return (
    <View className="w-full pb-xs">
      <View className="-mb-2xl overflow-hidden rounded-card">
        <RouteSketch />
      </View>
      <View className="px-md">
        <SampleRoadbook rowCount={1} rotationDeg={-3} />
      </View>
    </View>
  );
}
