import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { RemoteImage } from '../../components/RemoteImage';
import { LoadingIndicator } from './LoadingIndicator';

const MAX_SCALE = 4;

// Downscaling to the view's size would blur the zoomed photo. Android, however, crashes when it draws a bitmap
// of over 100 MB, such as a 50-megapixel photo; with `fill`, expo-image downscales only to that limit.
const FULL_RESOLUTION_PROPS = Platform.select({
  android: { contentFit: 'fill', allowDownscaling: true },
  default: { contentFit: 'contain', allowDownscaling: false },
});

/** A photo with pinch and double-tap zoom. Its cached thumbnail shows while the full size loads. */
export function PhotoViewer({ file, label, attemptCount, isConfidential, onLoadError }) {
  const windowSize = useWindowDimensions();
  const [containerSize, setContainerSize] = useState(windowSize);
  const [loadedSize, setLoadedSize] = useState(null);
  const photoSize = file.width ? file : loadedSize;
  const { width, height } = photoSize ?? containerSize;

  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <ResumableZoom extendGestures maxScale={MAX_SCALE}>
        <View style={fitContainer(width / height, containerSize)}>
          {Boolean(file.thumbnail_url) && !isConfidential && (
            <RemoteImage file={file} style={StyleSheet.absoluteFill} />
          )}
          <Image
            key={attemptCount}
            accessible
            accessibilityLabel={label}
            source={{ uri: file.url, cacheKey: file.key }}
            cachePolicy={isConfidential ? 'none' : 'disk'}
            {...FULL_RESOLUTION_PROPS}
            style={[StyleSheet.absoluteFill, !photoSize && styles.hidden]}
            onLoad={({ source }) => setLoadedSize(source)}
            onError={onLoadError}
          />
        </View>
      </ResumableZoom>
      {!loadedSize && <LoadingIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
});
