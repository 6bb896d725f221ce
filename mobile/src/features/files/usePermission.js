import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { addResumeListener } from '../../services/connectivity';

/**
 * Requests the permission `name` once `isEnabled`. Returns `pending`, `granted` or `denied`, and follows a
 * change made in Settings.
 */
export function usePermission(name, isEnabled = true) {
  const { permissions } = useAdapters();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    if (isEnabled) {
      permissions.requestPermission(name).then((isGranted) => setStatus(isGranted ? 'granted' : 'denied'));
    }
  }, [isEnabled, name, permissions]);

  useEffect(() => {
    async function recheckPermission() {
      if (await permissions.hasPermission(name)) setStatus('granted');
    }
    return status === 'denied' ? addResumeListener(recheckPermission) : undefined;
  }, [name, permissions, status]);

  return status;
}
