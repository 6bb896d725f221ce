// The viewfinder plays a demo clip in a loop. Filming returns that clip, and a photo its poster.

import { useImperativeHandle, useRef } from 'react';
import posterSource from '../../seed/media/serve-portrait.jpg';
import clipUrl from '../../seed/media/serve-portrait.mp4';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

export function Camera({ ref, facing, onReady, onError }) {
  const finishRecordingRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: posterSource.uri, mime: 'image/jpeg' }),
    recordVideo: () =>
      new Promise((resolve) => {
        finishRecordingRef.current = resolve;
      }),
    stopRecording: () => finishRecordingRef.current({ uri: clipUrl, mime: 'video/mp4' }),
  }));

  return (
    <video
      autoPlay
      loop
      muted
      src={clipUrl}
      style={{ ...VIDEO_STYLE, scale: facing === 'front' ? '-1 1' : 'none' }}
      onCanPlay={onReady}
      onError={onError}
    />
  );
}
