import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { useAccount } from '../../services/accountStore';
import { spacing, useTheme } from '../../theme';
import { formatNameList } from '../../utils/names';
import { useGroups } from '../groups/hooks';
import { formatMissingConsent } from './consent';

function describeGroup(t, group, session, hasPicture) {
  const name = group.player.first_name;
  const player = session.players.find(({ id }) => id === group.player_id);
  const isDisabled = hasPicture && player?.media_consent === 'refused';
  const readers = [
    ...group.members.map((member) => member.display_name),
    t('audiences.group.family', { name }),
  ];
  return {
    value: group.id,
    icon: UsersRound,
    title: group.name,
    subtitle: isDisabled ? t('audiences.group.refused', { name }) : formatNameList(readers, Infinity),
    isDisabled,
  };
}

function describeFixedAudiences(t, session) {
  const playerNames = session.players.map((player) => player.first_name);
  return [
    {
      value: 'families',
      icon: House,
      title: t('audiences.families.title'),
      subtitle: t('audiences.families.readers', {
        count: playerNames.length,
        names: formatNameList(playerNames, 4),
      }),
    },
    {
      value: 'staff',
      icon: ClipboardList,
      title: t('audiences.staff.title'),
      subtitle: t('audiences.staff.readers'),
    },
  ];
}

/** Chooses who sees a file of `session`, and names them. `hasPicture` is true for a photo or a video. */
export function AudienceField({ name, label, session, hasPicture }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { field } = useController({ name });
  const groupsQuery = useGroups({ session_id: session.id, member_id: useAccount().id });
  const areGroupsUnavailable = !groupsQuery.data && (groupsQuery.isPaused || groupsQuery.isError);
  const consentWarning = hasPicture && field.value === 'families' && formatMissingConsent(session);
  const options = [
    ...describeFixedAudiences(t, session),
    ...(groupsQuery.data ?? []).map((group) => describeGroup(t, group, session, hasPicture)),
  ];

  return (
    <Field label={label} hint={areGroupsUnavailable ? t('audiences.group.unavailable') : undefined}>
      <ListGroup role="radiogroup" aria-label={label}>
        {options.map(({ value, icon, title, subtitle, isDisabled }) => (
          <View key={value}>
            <SelectionRow
              isSelected={value === field.value}
              // Not dimmed, because the subtitle gives the reason.
              disabled={isDisabled}
              title={title}
              titleTone={isDisabled ? 'secondary' : 'default'}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={isDisabled ? 'neutral' : 'info'} />}
              trailing={isDisabled ? <CameraOff size={22} color={colors.textSecondary} /> : undefined}
              onPress={() => field.onChange(value)}
            />
            {value === 'families' && Boolean(consentWarning) && (
              <Banner tone="warning" icon={CameraOff} message={consentWarning} style={styles.warning} />
            )}
          </View>
        ))}
      </ListGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: spacing.md },
});
