import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

const SECTION_KEYS = ['controller', 'accountData', 'playerData', 'readers', 'device', 'retention', 'rights'];

/** A list row that opens the data notice. */
export function DataNoticeRow({ organisationName }) {
  const { t } = useTranslation('dataNotice');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title={t('title')}
        subtitle={t('summary')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        {SECTION_KEYS.map((key) => (
          <View key={key}>
            <Text role="heading" variant="bodyStrong">
              {t(`${key}.title`)}
            </Text>
            <Text tone="secondary">{t(`${key}.body`, { organisationName })}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
