import '@expo/metro-runtime';
import { App } from '@tamis/mobile/App';
import { realtime } from '@tamis/mobile/src/adapters/realtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { Camera } from './adapters/Camera';
import { DateTimePicker } from './adapters/DateTimePicker';
import { dialogs } from './adapters/dialogs';
import { filePicker } from './adapters/filePicker';
import { fileSystem } from './adapters/fileSystem';
import { haptics } from './adapters/haptics';
import { PdfView } from './adapters/PdfView';
import { permissions } from './adapters/permissions';
import { pushNotifications } from './adapters/pushNotifications';
import { screenCapture } from './adapters/screenCapture';
import { secureStore } from './adapters/secureStore';
import { sharing } from './adapters/sharing';
import { videoThumbnails } from './adapters/videoThumbnails';
import { emulateNativeText } from './nativeText';

emulateNativeText();

// The bottom sheet calls this React Native function, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

// On a phone, a multi-line input grows with its text, and an icon never shrinks.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>textarea { field-sizing: content; } svg { flex-shrink: 0; }</style>',
);

const adapters = {
  Camera,
  DateTimePicker,
  dialogs,
  filePicker,
  fileSystem,
  haptics,
  PdfView,
  permissions,
  pushNotifications,
  realtime,
  screenCapture,
  secureStore,
  sharing,
  videoThumbnails,
};

// End-to-end tests share one build, and store their own server's address.
const apiUrl = localStorage.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
