import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Shows an OpenRally image on white in both themes, since it is drawn for paper. Unlike
 * react-native-svg, the SVG decoders of expo-image never load an address that the image names.
 */
export function ImportedImage({
  dataUrl,
  noteId,
}: {
  dataUrl: string;
  noteId: string;
}): ReactElement {
  return (
    <View className="min-h-touch flex-1 bg-white">
      <Image
        source={{ uri: dataUrl }}
        recyclingKey={noteId}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
