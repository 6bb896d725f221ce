import { Linking } from 'react-native';
import Pdf from 'react-native-pdf';
import { ignoreError } from '../services/async';

const FIT_WIDTH_POLICY = 0;
const MAX_SCALE = 4;

// A document must not trigger the deep links of this app or of any other.
const ALLOWED_LINK_PATTERN = /^(https?|mailto|tel):/i;

// The library reports a locked document only through this message, on both platforms.
const PASSWORD_ERROR_PREFIX = 'Password required';

function openLink(url) {
  if (ALLOWED_LINK_PATTERN.test(url)) {
    Linking.openURL(url).catch(ignoreError);
  }
}

/** Draws the local PDF at `uri`. `password` is read on mount. `onPageChange` receives `(pageNumber, pageCount)`. */
export function PdfView({ uri, password, style, onPageChange, onPasswordError, onError }) {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      // The library declares no default for this prop, which iOS then reads as false.
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={() => null}
      style={style}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onPressLink={openLink}
      onError={(error) => (error.message.startsWith(PASSWORD_ERROR_PREFIX) ? onPasswordError() : onError())}
    />
  );
}
