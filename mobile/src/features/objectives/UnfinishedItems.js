import { listUnfinishedItems } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatQuarterName } from '../quarters/formatters';
import { createRow, toItem } from './rows';

/** Offers the unfinished items of `previousObjective` that the form does not hold yet. */
export function UnfinishedItems({ previousObjective, rowArray }) {
  const { t } = useTranslation('objectives');
  const filledRows = useWatch({ name: 'rows' }).filter(({ text }) => text.trim());
  const items = listUnfinishedItems(previousObjective).filter((item) =>
    filledRows.every(({ text }) => toItem(text) !== item),
  );

  if (items.length === 0) return null;
  return (
    <Field label={t('form.unfinished')} hint={formatQuarterName(previousObjective.quarter)}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item}
            aria-label={t('form.carryOver', { item })}
            title={item}
            trailing={<IconTile icon={Plus} />}
            onPress={() => rowArray.replace([...filledRows, createRow(item)])}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
