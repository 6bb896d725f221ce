import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ignoreError } from '../../services/async';
import { createThemedStyles, sizes } from '../../theme';

const THUMBNAIL_COUNT = 8;

/** Returns the URIs of evenly spaced thumbnails of the video at `url`, as they become available. */
function useThumbnailUris(url, durationMs) {
  const { fileSystem, videoThumbnails } = useAdapters();
  const [urisByIndex, setUrisByIndex] = useState({});

  useEffect(() => {
    if (!url) {
      return undefined;
    }
    const createdUris = [];
    let isCancelled = false;

    // One at a time: each call downloads and decodes a part of the video, in competition with the player.
    async function createThumbnails() {
      for (let index = 0; index < THUMBNAIL_COUNT && !isCancelled; index += 1) {
        const uri = await videoThumbnails.createThumbnail(
          url,
          (durationMs * (index + 0.5)) / THUMBNAIL_COUNT,
        );
        createdUris.push(uri);
        setUrisByIndex((current) => ({ ...current, [index]: uri }));
      }
    }

    // The scrubber works without thumbnails.
    const creation = createThumbnails().catch(ignoreError);
    return () => {
      isCancelled = true;
      creation.then(() => Promise.all(createdUris.map(fileSystem.deleteFile))).catch(ignoreError);
    };
  }, [durationMs, fileSystem, url, videoThumbnails]);

  return Array.from({ length: THUMBNAIL_COUNT }, (_, index) => urisByIndex[index]);
}

function ThumbnailRow({ store, durationMs }) {
  const styles = useStyles();
  const loadedUrl = useStore(store, (state) => state.loadedUrl);
  const uris = useThumbnailUris(loadedUrl, durationMs);

  return (
    <View style={styles.strip}>
      {uris.map((uri, index) => (
        <View key={index} style={styles.cell}>
          {Boolean(uri) && (
            <Image
              accessibilityLabel=""
              testID="filmstrip-thumbnail"
              source={{ uri }}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export const Filmstrip = memo(ThumbnailRow);

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 2, height: sizes.touchTarget },
  cell: { flex: 1, overflow: 'hidden', borderRadius: 5, opacity: 0.75, backgroundColor: colors.muted },
}));
