import { registerRootComponent } from 'expo';
import { App } from './App';
import { Camera } from './src/adapters/Camera';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { dialogs } from './src/adapters/dialogs';
import { filePicker } from './src/adapters/filePicker';
import { fileSystem } from './src/adapters/fileSystem';
import { haptics } from './src/adapters/haptics';
import { PdfView } from './src/adapters/PdfView';
import { permissions } from './src/adapters/permissions';
import { pushNotifications } from './src/adapters/pushNotifications';
import { realtime } from './src/adapters/realtime';
import { screenCapture } from './src/adapters/screenCapture';
import { secureStore } from './src/adapters/secureStore';
import { sharing } from './src/adapters/sharing';
import { videoThumbnails } from './src/adapters/videoThumbnails';
import { getApiUrl } from './src/config/env';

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
const apiUrl = getApiUrl();

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
