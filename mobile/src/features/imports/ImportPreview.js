import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Equal from 'lucide-react-native/icons/equal';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { getErrorMessage } from '../../utils/errors';
import { useImportDraftStore } from './draft';
import { useFileChoice, useImportPreview } from './hooks';
import { ImportFooter } from './ImportFooter';
import { ImportRefusal } from './ImportRefusal';
import { ImportSettings } from './ImportSettings';
import { PreviewHero } from './PreviewHero';
import { createPreviewLists, getRowKey } from './previewLists';
import { InvalidRow, ResultRow } from './PreviewRows';

const ICONS_BY_LIST = {
  invalid: CircleAlert,
  warning: TriangleAlert,
  changed: Pencil,
  new: Plus,
  unchanged: Equal,
};

/** `saveMutation` is the result of `useSaveImport`. */
export function ImportPreview({ saveMutation }) {
  const { t } = useTranslation('imports');
  const { file, options } = useImportDraftStore();
  const { chooseFile, isChoosing, error: choiceError, clearError } = useFileChoice();
  const previewQuery = useImportPreview();
  useDiscardGuard(Object.values(options).some(Boolean));

  const replaceButton = (
    <IconButton
      icon={FileUp}
      label={t('chooseOtherFile')}
      isDisabled={isChoosing || saveMutation.isPending}
      onPress={chooseFile}
    />
  );
  const footer = (choiceError || previewQuery.data) && (
    <>
      {choiceError && <Banner tone="danger" message={getErrorMessage(choiceError)} onDismiss={clearError} />}
      {previewQuery.data && <ImportFooter previewQuery={previewQuery} saveMutation={saveMutation} />}
    </>
  );

  return (
    <Screen
      isNetworkRequired
      isScrollable={!previewQuery.data}
      title={t('preview.title')}
      subtitle={file.file_name}
      actions={replaceButton}
      footer={footer}
    >
      {previewQuery.isPending && <Skeleton hasHero />}
      {previewQuery.isError && <ImportRefusal previewQuery={previewQuery} onChooseFile={chooseFile} />}
      {previewQuery.data && <PreviewList previewQuery={previewQuery} />}
    </Screen>
  );
}

function PreviewList({ previewQuery }) {
  const { t } = useTranslation('imports');
  const preview = previewQuery.data;
  const lists = useMemo(() => createPreviewLists(preview), [preview]);
  // On a narrow screen two chips fill the line, and nothing would show that it scrolls.
  const isNarrowScreen = useIsNarrowScreen();
  const [listName, setListName] = useState(null);
  const list = lists.find(({ name }) => name === listName) ?? lists[0];

  const header = (
    <>
      <PreviewHero summary={preview.summary} />
      <ImportSettings preview={preview} />
      <ChipGroup
        isScrollable={!isNarrowScreen}
        label={t('lists.label')}
        options={lists.map(({ name, rows }) => ({
          value: name,
          icon: isNarrowScreen ? undefined : ICONS_BY_LIST[name],
          label: t(`lists.${name}`, { rowCount: rows.length }),
        }))}
        value={list.name}
        onChange={setListName}
      />
      <Text variant="caption" tone="secondary">
        {t(`listHints.${list.name}`)}
      </Text>
    </>
  );

  return (
    <QueryList
      query={previewQuery}
      items={list.rows}
      keyExtractor={getRowKey}
      header={header}
      renderItem={({ item }) => (item.errors ? <InvalidRow row={item} /> : <ResultRow row={item} />)}
      onRefresh={null}
    />
  );
}
