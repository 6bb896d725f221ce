import { setSessionCancelled, updateSession } from '@tamis/server/services/sessions.service.js';
import { getClassSession } from './classes.js';
import { switchAccount } from './context.js';

const CANCELLED_SESSIONS = [
  { classKey: 'u14', dayOffset: 0 },
  { classKey: 'u10Matches', dayOffset: 4 },
];

export async function seedSessionChanges(context, demo) {
  const managerContext = await switchAccount(context, demo.accounts.sectionHead);
  const movedSession = await getClassSession(context, demo, { classKey: 'u12', dayOffset: 7 });
  await updateSession(managerContext, movedSession.id, { court: 'Court couvert' });
  for (const cancellation of CANCELLED_SESSIONS) {
    const session = await getClassSession(context, demo, cancellation);
    await setSessionCancelled(managerContext, session.id, true);
  }
}
