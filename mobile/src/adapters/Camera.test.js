import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';
import { Camera } from './Camera';

const mockRecordAsync = jest.fn();
const mockStartCamera = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    recordAsync = mockRecordAsync;
    componentDidMount = mockStartCamera;
    render = () => null;
  },
}));

function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

function renderCamera() {
  const cameraRef = createRef();
  setWindowSize(390, 844);
  render(<Camera ref={cameraRef} kind="video" />);
  return cameraRef;
}

it('films H.264 within the limits of a video', async () => {
  mockRecordAsync.mockResolvedValue({ uri: 'file:///clip' });
  const cameraRef = renderCamera();

  await act(() => cameraRef.current.recordVideo());

  expect(mockRecordAsync).toHaveBeenCalledWith({ codec: 'avc1', maxDuration: 600, maxFileSize: 513_802_240 });
});

it("gives a clip the platform's media type", async () => {
  mockRecordAsync.mockResolvedValue({ uri: 'file:///clip' });
  const cameraRef = renderCamera();

  const asset = await act(() => cameraRef.current.recordVideo());

  expect(asset).toEqual({
    uri: 'file:///clip',
    mime: Platform.select({ ios: 'video/quicktime', android: 'video/mp4' }),
  });
});

it('restarts when the display rotates', () => {
  renderCamera();

  setWindowSize(844, 390);

  expect(mockStartCamera).toHaveBeenCalledTimes(2);
});

it('keeps filming when the display rotates', () => {
  mockRecordAsync.mockReturnValue(new Promise(() => {}));
  const cameraRef = renderCamera();
  act(() => void cameraRef.current.recordVideo());

  setWindowSize(844, 390);

  expect(mockStartCamera).toHaveBeenCalledTimes(1);
});
