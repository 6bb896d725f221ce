import { MAX_FILE_DURATION_S, MAX_FILE_SIZE_MB } from '@tamis/domain';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../utils/errors';

function describeRule({ file, code }, kinds) {
  switch (code) {
    case 'FILE_TOO_LARGE':
      return i18n.t('files:picker.sizeLimit', { megabytes: MAX_FILE_SIZE_MB[file.kind] });
    case 'FILE_TOO_LONG':
      return i18n.t('files:picker.durationLimit', { minutes: MAX_FILE_DURATION_S[file.kind] / 60 });
    case 'FILE_TYPE_UNSUPPORTED':
    case 'FILE_KIND_NOT_ALLOWED':
      return i18n.t('files:picker.acceptedKinds', {
        kinds: kinds.map((kind) => i18n.t(`files:picker.kinds.${kind}`)).join(', '),
      });
    default:
      return null;
  }
}

/** Says why a picker of `kinds` refused `refusal.file`, and which files it accepts. */
export function describeRefusal(refusal, kinds) {
  const cause = [getErrorMessage(refusal), describeRule(refusal, kinds)].filter(Boolean).join(' ');
  return i18n.t('files:picker.refusal', { name: refusal.file.file_name, cause });
}
