import { listCalendarAudiences } from '@tamis/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { AddressButtons } from '../../features/calendar/AddressButtons';
import { AddressCard } from '../../features/calendar/AddressCard';
import { CalendarDisclosure } from '../../features/calendar/CalendarDisclosure';
import { CalendarHero } from '../../features/calendar/CalendarHero';
import { useCalendarSubscription } from '../../features/calendar/hooks';
import { useAccount, useAudience } from '../../services/accountStore';

export function CalendarSubscriptionScreen() {
  const { t } = useTranslation('calendar');
  const audiences = listCalendarAudiences(useAccount());
  const [selectedAudience, setSelectedAudience] = useState(useAudience());
  const audience = audiences.length === 1 ? audiences[0] : selectedAudience;
  const { query, subscription, url, isSaving, createAddress, replaceAddress, revokeAddress } =
    useCalendarSubscription(audience);

  if (!query.data) {
    return (
      <Screen isNetworkRequired isScrollable title={t('title')}>
        <QueryFallback query={query} skeleton={<Skeleton hasHero />} />
      </Screen>
    );
  }

  const createButton = (
    <Button icon={Link} label={t('create')} isLoading={isSaving} onPress={createAddress} />
  );
  const addressButtons = url && <AddressButtons url={url} />;

  return (
    // The key scrolls a new address into view.
    <Screen
      isNetworkRequired
      key={url}
      isScrollable
      title={t('title')}
      footer={subscription ? addressButtons : createButton}
      onRefresh={query.refetch}
    >
      {audiences.length > 1 && (
        <SegmentedControl
          label={t('title')}
          options={audiences.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={audience}
          onChange={setSelectedAudience}
        />
      )}
      <CalendarHero audience={audience} subscription={subscription} />
      {url && <AddressCard url={url} />}
      {subscription && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Link} />}
            title={t('replace.action')}
            subtitle={t('replace.detail')}
            isDisabled={isSaving}
            onPress={replaceAddress}
          />
          <ListRow
            leading={<IconTile icon={CalendarOff} tone="danger" />}
            title={t('revoke.action')}
            titleTone="danger"
            isDisabled={isSaving}
            onPress={revokeAddress}
          />
        </ListGroup>
      )}
      <CalendarDisclosure audience={audience} />
    </Screen>
  );
}
