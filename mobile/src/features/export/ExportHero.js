import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../utils/files';

export function ExportHero({ sizeBytes }) {
  const { t } = useTranslation('dataExport');

  return (
    <HeroCard>
      <Badge tone="accent" icon={FolderArchive} label={t('format')} />
      <Text variant="display" tone="onHero">
        {formatFileSize(sizeBytes)}
      </Text>
      <Text tone="onHeroSecondary">{t('description')}</Text>
    </HeroCard>
  );
}
