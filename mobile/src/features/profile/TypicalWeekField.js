import { MAX_WEEK_SLOT_COUNT, sortSlots } from '@tamis/domain';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme';
import { formatWeekday } from '../../utils/dates';
import { SlotSheet } from './SlotSheet';
import { formatSlotTimes } from './typicalWeek';
import { WeekChart } from './WeekChart';

const DEFAULT_TIMES = { start: '17:00', end: '18:00' };

/** Holds the slots of a typical week, in order. */
export function TypicalWeekField({ name }) {
  const { t } = useTranslation('profile');
  const { field } = useController({ name });
  const [openSlot, setOpenSlot] = useState(null);
  const slots = field.value;
  const isFull = slots.length >= MAX_WEEK_SLOT_COUNT;

  function listOtherSlots({ day, start }) {
    return slots.filter((slot) => slot.day !== day || slot.start !== start);
  }

  return (
    <>
      <Card>
        <WeekChart slots={slots} />
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={t('week.addSlot')}
          titleTone="link"
          subtitle={isFull && t('week.full', { count: MAX_WEEK_SLOT_COUNT })}
          isDisabled={isFull}
          onPress={() => setOpenSlot({ ...(slots.at(-1) ?? DEFAULT_TIMES), day: null })}
        />
        {slots.map((slot) => (
          <SlotRow
            key={`${slot.day}/${slot.start}`}
            slot={slot}
            onPress={() => setOpenSlot(slot)}
            onRemove={() => field.onChange(listOtherSlots(slot))}
          />
        ))}
      </ListGroup>
      {openSlot && (
        <SlotSheet
          initialSlot={openSlot}
          otherSlots={listOtherSlots(openSlot)}
          onSubmit={(slot) => field.onChange(sortSlots([...listOtherSlots(openSlot), slot]))}
          onClose={() => setOpenSlot(null)}
        />
      )}
    </>
  );
}

function SlotRow({ slot, onPress, onRemove }) {
  const { t } = useTranslation('profile');
  const day = formatWeekday(slot.day);
  const times = formatSlotTimes(slot);

  return (
    <ListRow
      leading={<IconTile icon={Clock} tone="neutral" />}
      title={day}
      subtitle={times}
      action={
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('week.removeSlot', { day, times })}
          style={styles.remove}
          onPress={onRemove}
        />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.md },
});
