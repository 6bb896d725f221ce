import { useNavigation } from '@react-navigation/native';
import FileHeart from 'lucide-react-native/icons/file-heart';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatNonBreakingDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatValidity, getDocumentStatus, isRenewalDue, TONES_BY_STATUS } from './validity';

const ICONS_BY_KIND = { certificate: FileHeart, other: Stethoscope };

export function MedicalDocumentRow({ document, now }) {
  const { t } = useTranslation('medical');
  const navigation = useNavigation();
  const { is_restricted, kind } = document;
  const status = getDocumentStatus(document, now);
  const tile = is_restricted ? { icon: Lock, tone: 'neutral' } : { icon: ICONS_BY_KIND[kind] };
  const badge = is_restricted
    ? { label: t('restricted.badge') }
    : status && { label: t(`status.${status}`), tone: TONES_BY_STATUS[status] };

  function formatDetails() {
    if (document.valid_until) return formatValidity(document, now);
    if (is_restricted) return t('restricted.title');
    return [document.uploader_name, formatNonBreakingDate(document.created_at)].filter(Boolean).join(' · ');
  }

  return (
    <ListRow
      leading={<IconTile {...tile} />}
      title={t(`kinds.${kind}`)}
      badge={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate('MedicalDocument', { documentId: document.id })}
    >
      <Text variant="caption" tone={isRenewalDue(document, now) ? TONES_BY_STATUS[status] : 'secondary'}>
        {formatDetails()}
      </Text>
      <OrganisationLabel record={document} />
    </ListRow>
  );
}
