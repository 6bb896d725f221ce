import { LOCALES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import { selectLanguage } from './language';

export function LanguageList() {
  const { t, i18n } = useTranslation('me');
  return (
    <ListGroup role="radiogroup" aria-label={t('language')}>
      {LOCALES.map((locale) => (
        <ListRow
          key={locale}
          role="radio"
          aria-checked={locale === i18n.language}
          title={t('languageName', { lng: locale })}
          trailing={<SelectionMark isSelected={locale === i18n.language} />}
          onPress={() => selectLanguage(locale)}
        />
      ))}
    </ListGroup>
  );
}
