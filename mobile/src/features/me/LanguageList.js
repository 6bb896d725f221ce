import { LOCALES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { selectLanguage } from './language';

export function LanguageList() {
  const { t, i18n } = useTranslation('me');
  return (
    <ListGroup role="radiogroup" aria-label={t('language')}>
      {LOCALES.map((locale) => (
        <SelectionRow
          key={locale}
          isSelected={locale === i18n.language}
          title={t('languageName', { lng: locale })}
          onPress={() => selectLanguage(locale)}
        />
      ))}
    </ListGroup>
  );
}
