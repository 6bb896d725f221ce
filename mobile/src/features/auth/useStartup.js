import { useEffect, useState } from 'react';
import { apiClient, setAuthFailureHandler } from '../../services/apiClient';
import { ignoreError } from '../../services/async';
import { runNowAndOnResume, startConnectivity } from '../../services/connectivity';
import { restoreClockOffset } from '../../services/serverClock';
import { restoreLanguage, startDeviceLanguageWatch } from '../me/language';
import { restoreSignIn, signOut, stopAccountServices } from './authLifecycle';
import { sendPendingRevocations } from './tokenRevocation';

/** Starts the services and returns true once stored state is restored. A failure reaches the error boundary. */
export function useStartup(adapters, apiUrl) {
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => {
    apiClient.defaults.baseURL = apiUrl;
    setAuthFailureHandler((code) => signOut(adapters, code));
    const stopConnectivity = startConnectivity(apiUrl);
    const stopLanguageWatch = startDeviceLanguageWatch();
    const stopRevocations = runNowAndOnResume(() => sendPendingRevocations(adapters.secureStore));

    // The previous run may have ended with a confidential document open.
    const fileCleanup = adapters.fileSystem.clearTemporaryFiles().catch(ignoreError);

    Promise.all([restoreClockOffset(), restoreLanguage(), fileCleanup])
      .then(() => restoreSignIn(adapters))
      .then(() => setStartup({ isReady: true, error: null }))
      .catch((error) => setStartup({ isReady: false, error }));

    return () => {
      stopAccountServices();
      stopRevocations();
      stopLanguageWatch();
      stopConnectivity();
    };
  }, [adapters, apiUrl]);

  if (startup.error) {
    throw startup.error;
  }
  return startup.isReady;
}
