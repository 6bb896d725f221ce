import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFrameTimes } from '../../../test/frames';
import { buildFile } from '../../../test/records';
import '../../i18n';
import { createFrameController } from './frameController';
import { FrameVideo } from './FrameVideo';
import { createViewport } from './viewport';

it('caches the video on Android only', () => {
  render(
    <FrameVideo
      file={buildFile({ kind: 'video', thumbnail_url: null })}
      controller={createFrameController(createFrameTimes(30, 60), {})}
      viewport={createViewport({ width: 390, height: 400 }, 16 / 9)}
      onLoadError={jest.fn()}
    />,
  );

  const { player } = screen.getByTestId('video-view').props;
  expect(player.useCaching).toBe(Platform.select({ android: true, ios: false }));
});
