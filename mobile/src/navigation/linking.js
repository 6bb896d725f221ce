import { Linking } from 'react-native';

const LINKING_CONFIG = {
  screens: {
    Activation: 'activate',
    ResetPassword: 'reset-password',
  },
};

/** A mailed link opens the app at `apiUrl` as an app link, or from its web page through the scheme. */
export function createLinking(apiUrl) {
  return {
    prefixes: ['tamis://', apiUrl],
    config: LINKING_CONFIG,
    // The default drops the link after a timeout of 150 ms, which a slow phone's launch can exceed.
    getInitialURL: () => Linking.getInitialURL(),
  };
}
