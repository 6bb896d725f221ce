import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';

/** The top of a conversation. Its height does not depend on `status`, so the messages below never shift. */
export function OlderMessagesStatus({ status, retry }) {
  const { t } = useTranslation('messages');

  return (
    <View style={styles.container}>
      {status === 'loading' && <Spinner />}
      {status === 'failed' && (
        <Button variant="link" icon={RotateCw} label={t('older.retry')} onPress={retry} />
      )}
      {status === 'offline' && (
        <Text isCentered variant="caption" tone="secondary">
          {t('older.offline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
