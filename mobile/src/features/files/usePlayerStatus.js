import { useEffect, useState } from 'react';

/** Returns the `status` of an expo-video player. */
export function usePlayerStatus(player) {
  const [status, setStatus] = useState('idle');

  useEffect(() => {
    const updateStatus = (state) => setStatus(state.status);
    const subscription = player.addListener('statusChange', updateStatus);
    // The player starts loading during render, and a local file can be ready before this effect runs.
    updateStatus(player);
    return () => subscription.remove();
  }, [player]);

  return status;
}
