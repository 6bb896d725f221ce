import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { sizes } from '../../theme';

/** A header's Save button. On a narrow screen it is an icon, which leaves the subtitle on one line. */
export function SaveButton({ isSaving, isDisabled, onPress }) {
  const { t } = useTranslation();

  if (useIsNarrowScreen()) {
    return (
      <IconButton
        icon={Check}
        label={t('save')}
        variant="primary"
        isLoading={isSaving}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      label={t('save')}
      isLoading={isSaving}
      isDisabled={isDisabled}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget },
});
