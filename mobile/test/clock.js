import { act } from '@testing-library/react-native';
import { updateClockOffset } from '../src/services/serverClock';

/** Moves the server's clock, which then keeps running, to `localTime` (`YYYY-MM-DDTHH:mm`). */
export function setServerTime(localTime) {
  act(() => updateClockOffset(new Date(localTime).toUTCString()));
}
