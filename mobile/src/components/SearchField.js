import { MAX_SEARCH_LENGTH } from '@tamis/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { IconButton } from './IconButton';
import { Input } from './Input';

/**
 * Holds its own text. Calls `onSearch` with '' on mount, then with the trimmed text, debounced.
 * `accessory` is a control at the end of the field, such as a filter button.
 */
export function SearchField({ label, accessory, onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const reportSearch = useEffectEvent(onSearch);
  const placeholder = label ?? t('search.label');

  useEffect(() => {
    reportSearch(search);
  }, [search]);

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={text}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        <>
          {text !== '' && (
            <IconButton icon={X} label={t('search.clear')} variant="plain" onPress={() => setText('')} />
          )}
          {accessory}
        </>
      }
      onChangeText={setText}
    />
  );
}
