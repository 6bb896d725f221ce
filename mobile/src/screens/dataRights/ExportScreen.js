import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SelectionRow } from '../../components/SelectionRow';
import { Text } from '../../components/Text';
import { ExportContents } from '../../features/export/ExportContents';
import { ExportHero } from '../../features/export/ExportHero';
import { useExportDownload, useExportSummary } from '../../features/export/hooks';
import { usePlayerName } from '../../features/players/hooks';
import { formatFileSize } from '../../utils/files';

export function ExportScreen({ route }) {
  const { t } = useTranslation('dataExport');
  const { playerId } = route.params;
  const playerName = usePlayerName(playerId);
  const summaryQuery = useExportSummary(playerId);
  const download = useExportDownload(playerId);
  const [hasVideos, setHasVideos] = useState(true);

  if (!summaryQuery.data) {
    return (
      <Screen isNetworkRequired isScrollable title={t('title')} subtitle={playerName}>
        <QueryFallback query={summaryQuery} />
      </Screen>
    );
  }

  const { size_bytes, video_size_bytes, restricted_document_count, record_counts } = summaryQuery.data;
  const footer = (
    <>
      <Button
        icon={Download}
        label={t('download')}
        isLoading={download.isPending}
        onPress={() => download.mutate(hasVideos ? 'complete' : 'without_videos')}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {download.isSuccess ? t('startedNote') : t('downloadNote')}
      </Text>
    </>
  );

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t('title')}
      subtitle={playerName}
      footer={footer}
      onRefresh={summaryQuery.refetch}
    >
      <ExportHero sizeBytes={hasVideos ? size_bytes : size_bytes - video_size_bytes} />
      {video_size_bytes > 0 && (
        <ListGroup>
          <SelectionRow
            isCheckbox
            isSelected={hasVideos}
            leading={<IconTile icon={Video} />}
            title={t('videos.title')}
            subtitle={t('videos.detail', { size: formatFileSize(video_size_bytes) })}
            onPress={() => setHasVideos(!hasVideos)}
          />
        </ListGroup>
      )}
      <ExportContents recordCounts={record_counts} />
      {restricted_document_count > 0 && (
        <Banner tone="neutral" icon={Lock} message={t('restricted', { count: restricted_document_count })} />
      )}
    </Screen>
  );
}
