import { registerRootComponent } from 'expo';
import { App } from './App';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { dialogs } from './src/adapters/dialogs';
import { haptics } from './src/adapters/haptics';
import { pushNotifications } from './src/adapters/pushNotifications';
import { realtime } from './src/adapters/realtime';
import { secureStore } from './src/adapters/secureStore';
import { getApiUrl } from './src/config/env';

const adapters = { DateTimePicker, dialogs, haptics, pushNotifications, realtime, secureStore };
const apiUrl = getApiUrl();

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
