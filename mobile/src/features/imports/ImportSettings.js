import { useNavigation } from '@react-navigation/native';
import { DATE_ORDERS, NAME_ORDERS } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatNameList } from '../../utils/names';
import { setImportOptions } from './draft';
import { formatColumnName } from './formatters';
import { OptionSheet } from './OptionSheet';
import { isClassPending } from './previewLists';
import { WorksheetPicker } from './WorksheetPicker';

/** Says how the file was read. Each row opens what corrects it. */
export function ImportSettings({ preview }) {
  const { sheets, columns, classes, date_order, ambiguous_date, name_order, ambiguous_name } = preview;

  return (
    <ListGroup>
      {sheets.length > 1 && <SheetsRow sheets={sheets} />}
      <ColumnsRow columns={columns} />
      {ambiguous_name && (
        <OrderRow
          name="name_order"
          icon={UserRound}
          orders={NAME_ORDERS}
          order={name_order}
          example={ambiguous_name}
        />
      )}
      {ambiguous_date && (
        <OrderRow
          name="date_order"
          icon={CalendarDays}
          orders={DATE_ORDERS}
          order={date_order}
          example={ambiguous_date}
        />
      )}
      {classes.length > 0 && <ClassesRow classes={classes} />}
    </ListGroup>
  );
}

function SheetsRow({ sheets }) {
  const { t } = useTranslation('imports');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const names = sheets.filter((sheet) => sheet.is_selected).map((sheet) => sheet.name);

  return (
    <>
      <ListRow
        leading={<IconTile icon={Layers} />}
        title={t('sheets.selectedCount', { count: names.length, totalCount: sheets.length })}
        subtitle={formatNameList(names)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <WorksheetPicker sheets={sheets} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

function ColumnsRow({ columns }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const ignoredNames = columns.filter(({ field, letter }) => !field && letter).map(formatColumnName);

  return (
    <ListRow
      leading={<IconTile icon={Columns3} />}
      title={t('columns.usedCount', { count: columns.filter((column) => column.field).length })}
      subtitle={t('columns.ignoredNames', {
        count: ignoredNames.length,
        names: formatNameList(ignoredNames),
      })}
      onPress={() => navigation.navigate('ImportColumns', { columns })}
    />
  );
}

/** `name` is the route's option, and `example` a cell of the file that depends on it. */
function OrderRow({ name, icon, orders, order, example }) {
  const { t } = useTranslation('imports', { keyPrefix: name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={order ? 'info' : 'warning'} />}
        title={order ? t(`${order}.label`) : t('question')}
        subtitle={t('example', { example })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('question')}
          subtitle={t('example', { example })}
          options={orders.map((value) => ({
            value,
            label: t(`${value}.label`),
            description: t(`${value}.detail`),
          }))}
          value={order}
          onChange={(value) => setImportOptions({ [name]: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ClassesRow({ classes }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const hasPendingClass = classes.some(isClassPending);
  const titles = (hasPendingClass ? classes.filter(isClassPending) : classes).map(({ title }) => title);

  return (
    <ListRow
      leading={<IconTile icon={Repeat} tone={hasPendingClass ? 'warning' : 'success'} />}
      title={t(hasPendingClass ? 'classes.pendingCount' : 'classes.readyCount', { count: titles.length })}
      subtitle={formatNameList(titles)}
      onPress={() => navigation.navigate('ImportClasses')}
    />
  );
}
