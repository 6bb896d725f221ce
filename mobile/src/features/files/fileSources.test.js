import { Platform } from 'react-native';
import { listRequiredPermissions } from './fileSources';

it("requires the microphone for filming, except with Android's camera app", () => {
  expect(listRequiredPermissions('videoCamera')).toEqual(
    Platform.select({ ios: ['camera', 'microphone'], android: ['camera'] }),
  );
});
