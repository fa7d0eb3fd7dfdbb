import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

// Replaces react-native-maps, which needs its native module at import. Each view keeps its props.

export const PROVIDER_GOOGLE = 'google';
export const setCamera = jest.fn();

export const Marker = (props: ViewProps) => <View testID="native-marker" {...props} />;
export const Polyline = (props: ViewProps) => <View testID="native-polyline" {...props} />;
export const UrlTile = (props: ViewProps) => <View testID="native-tiles" {...props} />;

export default function MapView({ ref, ...props }: ViewProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ setCamera }));
  return <View testID="native-map" {...props} />;
}
