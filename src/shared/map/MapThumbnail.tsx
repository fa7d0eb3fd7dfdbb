import { Image } from 'expo-image';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDefaultConnection } from '../api';
import { sizes } from '../config';
import { Icon } from '../ui';
import { OutlinePreview } from './OutlinePreview';

const OUTLINE_WIDTH = 2 * sizes.thumbnail;

interface MapThumbnailProps {
  /** The API path of the image. It must change with the content, since images are cached by it. */
  imagePath: string | null;
  /** Shown until the image has loaded, and without a connection. An empty one shows a pin. */
  outline: string;
  /** Shown in the top right corner. */
  badge?: ReactNode;
}

export function MapThumbnail({ imagePath, outline, badge }: MapThumbnailProps): ReactElement {
  const { baseUrl, token } = getDefaultConnection();
  const source = useMemo(
    () => ({ uri: `${baseUrl}${imagePath}`, headers: { Authorization: `Bearer ${token}` } }),
    [baseUrl, imagePath, token]
  );
  return (
    <View className="h-thumbnail bg-sand">
      {outline === '' ? (
        <View className="flex-1 items-center justify-center">
          <Icon icon={MapPin} size="xl" color="accent" />
        </View>
      ) : (
        <OutlinePreview outline={outline} width={OUTLINE_WIDTH} height={sizes.thumbnail} />
      )}
      {imagePath !== null && (
        <Image
          aria-hidden
          source={source}
          recyclingKey={imagePath}
          contentPosition="right"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute right-md top-md flex-row gap-xs">{badge}</View>
    </View>
  );
}
