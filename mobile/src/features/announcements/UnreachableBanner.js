import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatNameList } from '../../utils/names';

const MAX_NAME_COUNT = 8;

/** Names the addressed players without an active guardian. `preview` is the data of `useAudiencePreview`. */
export function UnreachableBanner({ preview }) {
  const { t } = useTranslation('announcements');
  const names = preview?.unreachable_player_names ?? [];

  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('preview.unreachable', { names: formatNameList(names, MAX_NAME_COUNT) })}
    />
  );
}
