import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { formatQuarterName } from './formatters';

/** A Button that asks for one of `quarters`, then calls `onSelect(quarter)`. */
export function QuarterButton({ title, quarters, getDescription, onSelect, ...buttonProps }) {
  const { t } = useTranslation('quarters');
  const [isOpen, setIsOpen] = useState(false);
  const actions = quarters.map((quarter) => ({
    label: formatQuarterName(quarter),
    description: getDescription(quarter),
    icon: CalendarRange,
    onPress: () => onSelect(quarter),
  }));

  return (
    <>
      <Button label={title} aria-label={title} onPress={() => setIsOpen(true)} {...buttonProps} />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        subtitle={t('question')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
