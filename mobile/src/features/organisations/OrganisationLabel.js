import Landmark from 'lucide-react-native/icons/landmark';
import { IconLabel } from '../../components/IconLabel';
import { useAccount } from '../../services/accountStore';

/** Names the organisation of `record` (`org_id`, `organisation_name`), unless it is the account's own. */
export function OrganisationLabel({ record, tone = 'link' }) {
  const account = useAccount();

  if (record.org_id === account?.org_id) {
    return null;
  }
  return <IconLabel icon={Landmark} label={record.organisation_name} tone={tone} />;
}
