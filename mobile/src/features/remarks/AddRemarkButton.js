import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function AddRemarkButton({ player, isCompact = false, ...buttonProps }) {
  const { t } = useTranslation('remarks');
  const navigation = useNavigation();

  return (
    <Button
      icon={PenLine}
      label={t(isCompact ? 'add.shortAction' : 'add.action')}
      aria-label={t('add.action')}
      onPress={() => navigation.navigate('NewRemark', { players: [player] })}
      {...buttonProps}
    />
  );
}
