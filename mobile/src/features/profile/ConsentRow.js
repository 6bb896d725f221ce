import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatNonBreakingDate } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { ConsentSheet } from './ConsentSheet';

const APPEARANCES = {
  unanswered: { icon: Camera, tone: 'warning' },
  given: { icon: Camera, tone: 'success' },
  refused: { icon: CameraOff, tone: 'danger' },
};

/** A row of a ListGroup: the family's consent to photos and videos, which a guardian presses to answer. */
export function ConsentRow({ player }) {
  const { t } = useTranslation('profile');
  const { isGuardian } = usePlayerPermissions(player.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { media_consent, consent_guardian_name, consent_answered_at } = player;

  function getSubtitle() {
    if (media_consent === 'unanswered') {
      return isGuardian ? t('consent.answerNeeded') : t('consent.notAnswered');
    }
    const date = consent_answered_at && formatNonBreakingDate(consent_answered_at);
    return [consent_guardian_name ?? t('consent.familyAnswer'), date].filter(Boolean).join(' · ');
  }

  return (
    <>
      <ListRow
        leading={<IconTile {...APPEARANCES[media_consent]} />}
        title={t(`consent.statuses.${media_consent}`)}
        subtitle={getSubtitle()}
        onPress={isGuardian ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <ConsentSheet player={player} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
