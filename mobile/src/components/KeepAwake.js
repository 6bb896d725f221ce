import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. Locking the screen would stop a recording or a voice note. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
