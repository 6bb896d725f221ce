import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { useShareDownload } from '../files/useShareDownload';
import { useFileChoice } from './hooks';

const ICONS_BY_STEP = { file: FileSpreadsheet, preview: ListChecks, invitations: Mail };

export function ImportIntroduction() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { chooseFile, isChoosing, error, clearError } = useFileChoice();

  const footer = (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} onDismiss={clearError} />}
      <Button icon={FileSpreadsheet} label={t('chooseFile')} isLoading={isChoosing} onPress={chooseFile} />
      <Button
        variant="link"
        label={t('introduction.addByHand')}
        onPress={() => navigation.replace('NewPlayer')}
      />
    </>
  );

  return (
    <Screen isNetworkRequired isScrollable title={t('title')} footer={footer}>
      <HeroCard>
        <Text role="heading" variant="subtitle" tone="onHero">
          {t('introduction.title')}
        </Text>
        <Text tone="onHeroSecondary">{t('introduction.message')}</Text>
      </HeroCard>
      <ListGroup>
        <TemplateRow />
      </ListGroup>
      <ListGroup>
        {Object.entries(ICONS_BY_STEP).map(([step, icon]) => (
          <ListRow
            key={step}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={t(`introduction.steps.${step}.title`)}
            subtitle={t(`introduction.steps.${step}.detail`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

function TemplateRow() {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const { shareDownload, isDownloading } = useShareDownload();

  function shareTemplate() {
    shareDownload({ url: '/imports/players/template', file_name: t('template.fileName'), mime: 'text/csv' });
  }

  return (
    <ListRow
      leading={<IconTile icon={Download} />}
      title={t('template.title')}
      titleTone="link"
      subtitle={t('template.detail')}
      trailing={isDownloading && <ActivityIndicator aria-hidden color={colors.link} />}
      aria-busy={isDownloading}
      isDisabled={isDownloading}
      onPress={shareTemplate}
    />
  );
}
