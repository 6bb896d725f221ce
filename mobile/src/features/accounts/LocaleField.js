import { LOCALES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/form/ChipField';

export function LocaleField() {
  const { t } = useTranslation('accounts');

  return (
    <ChipField
      name="locale"
      label={t('fields.locale')}
      hint={t('localeHint')}
      options={LOCALES.map((locale) => ({ value: locale, label: t('me:languageName', { lng: locale }) }))}
    />
  );
}
