import Landmark from 'lucide-react-native/icons/landmark';
import { IconLabel } from '../../components/IconLabel';
import { useAccount } from '../../services/accountStore';

/**
 * Names the organisation of `record` (`org_id`, `organisation_name`), unless all the `records` of its list
 * belong to the account's own. Renders nothing for a record without `organisation_name`.
 */
export function OrganisationLabel({ record, records = [record], tone }) {
  const account = useAccount();
  const isOwn = ({ org_id }) => org_id === account?.org_id;

  if (records.every(isOwn) || !record.organisation_name) {
    return null;
  }
  const defaultTone = isOwn(record) ? 'textSecondary' : 'link';
  return <IconLabel icon={Landmark} label={record.organisation_name} tone={tone ?? defaultTone} />;
}
