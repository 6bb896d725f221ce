import House from 'lucide-react-native/icons/house';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { formatNameList } from '../../utils/names';
import { usePostAudiences } from './hooks';

export const GENERAL_AUDIENCE = 'general';

/** Chooses who sees a post about `player`, and names them. The value is GENERAL_AUDIENCE or a group's id. */
export function PostAudienceField({ name, player }) {
  const { t } = useTranslation('posting');
  const { field, fieldState } = useController({ name });
  const { hasGeneralAudience, groups, areGroupsUnavailable } = usePostAudiences(player);
  const family = t('attachments:audiences.group.family', { name: player.first_name });

  const generalOption = {
    value: GENERAL_AUDIENCE,
    icon: House,
    title: t('audience.general'),
    subtitle: t('audience.generalReaders', { name: player.first_name }),
  };
  const groupOptions = groups.map((group) => ({
    value: group.id,
    icon: UsersRound,
    title: group.name,
    subtitle: formatNameList([...group.members.map((member) => member.display_name), family], Infinity),
  }));
  const options = hasGeneralAudience ? [generalOption, ...groupOptions] : groupOptions;

  return (
    <Field
      field={field}
      label={t('audience.label')}
      hint={areGroupsUnavailable ? t('attachments:audiences.group.unavailable') : undefined}
      errorMessage={fieldState.error?.message}
    >
      <ListGroup role="radiogroup" aria-label={t('audience.label')}>
        {options.map(({ value, icon, ...rowProps }) => (
          <SelectionRow
            key={value}
            isSelected={value === field.value}
            leading={<IconTile icon={icon} />}
            onPress={() => field.onChange(value)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
