import { BYTES_PER_MB, MAX_FILE_DURATION_S, MAX_FILE_SIZE_MB } from '@tamis/domain';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const JPEG_QUALITY = 0.85;
const VIDEO_MIME = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';

// At this rate, a video of the maximum duration stays under the maximum size.
const VIDEO_BITS_PER_SECOND = 6_000_000;

// The recorder writes the file's index after it has reached maxFileSize.
const INDEX_MARGIN_MB = 10;

const RECORDING_OPTIONS = {
  // By default iOS ignores the bit rate and records HEVC, which many Android phones cannot play.
  codec: 'avc1',
  maxDuration: MAX_FILE_DURATION_S.video,
  maxFileSize: (MAX_FILE_SIZE_MB.video - INDEX_MARGIN_MB) * BYTES_PER_MB,
};

/** Returns a key that changes with the display's rotation. Only the insets tell the two landscapes apart. */
function useRotationKey() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return width > height ? `landscape-${insets.left}` : 'portrait';
}

/**
 * Fills its parent with the viewfinder for a file of `kind`, `image` or `video`. The `takePhoto` and
 * `recordVideo` of `ref` resolve to an asset for `filePicker.prepareFile`; the latter does so after
 * `stopRecording`, or at a limit.
 */
export function Camera({ ref, kind, facing, isMuted, onReady, onError }) {
  const viewRef = useRef(null);
  const rotationKey = useRotationKey();
  const [recordingRotationKey, setRecordingRotationKey] = useState(null);

  async function takePhoto() {
    const { uri } = await viewRef.current.takePictureAsync({ quality: JPEG_QUALITY });
    return { uri, mime: 'image/jpeg' };
  }

  async function recordVideo() {
    setRecordingRotationKey(rotationKey);
    try {
      const { uri } = await viewRef.current.recordAsync(RECORDING_OPTIONS);
      return { uri, mime: VIDEO_MIME };
    } finally {
      setRecordingRotationKey(null);
    }
  }

  useImperativeHandle(ref, () => ({
    takePhoto,
    recordVideo,
    stopRecording: () => viewRef.current.stopRecording(),
  }));

  return (
    <CameraView
      // Android gives a video the rotation that the display had when the camera started.
      key={recordingRotationKey ?? rotationKey}
      ref={viewRef}
      mode={kind === 'video' ? 'video' : 'picture'}
      facing={facing}
      mute={isMuted}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      // iOS then takes the rotation from the accelerometer, although the app stays in portrait.
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
