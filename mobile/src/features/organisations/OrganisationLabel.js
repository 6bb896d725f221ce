import Landmark from 'lucide-react-native/icons/landmark';
import { IconLabel } from '../../components/IconLabel';
import { useAccount } from '../../services/accountStore';

/**
 * Names the organisation of `record` (`org_id`, `organisation_name`), unless all the `records` of its list
 * belong to the account's own. `organisation_name` is null if the account may not read that organisation, as
 * when a league opens a committee's tournament from a shared player's programme.
 */
export function OrganisationLabel({ record, records = [record], tone }) {
  const account = useAccount();
  const isOwn = ({ org_id }) => org_id === account?.org_id;

  if (records.every(isOwn) || !record.organisation_name) {
    return null;
  }
  const defaultTone = isOwn(record) ? 'textSecondary' : 'link';
  return (
    <IconLabel
      icon={Landmark}
      label={record.organisation_name}
      tone={tone ?? defaultTone}
      numberOfLines={2}
    />
  );
}
