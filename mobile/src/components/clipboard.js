import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../i18n';
import { showErrorToast, showToast } from './toast';

export function copyText(text, successMessage = i18n.t('common:textCopied')) {
  return setStringAsync(text).then(() => showToast({ message: successMessage }), showErrorToast);
}
