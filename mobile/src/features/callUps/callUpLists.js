import { CALL_UP_ANSWERS, isCallUpOpen } from '@tamis/domain';

/** In the display order of a tournament's list. */
export const ANSWER_GROUPS = ['unanswered', 'accepted', 'declined'];

export function getAnswerGroup({ status }) {
  return CALL_UP_ANSWERS.includes(status) ? status : 'unanswered';
}

export function isAwaitingAnswer(callUp, now) {
  return callUp.status === 'pending' && isCallUpOpen(callUp, now);
}

/** Returns the counts and the deadline of `callUps`, in the shape of `GET /callups/summaries`. */
export function summarizeCallUps(callUps) {
  const listGroup = (group) => callUps.filter((callUp) => getAnswerGroup(callUp) === group);
  const unansweredCallUps = listGroup('unanswered');
  // The API lists the latest deadline first.
  const { deadline, tournament } = unansweredCallUps[0] ?? callUps[0];
  return {
    tournament,
    deadline,
    accepted_count: listGroup('accepted').length,
    declined_count: listGroup('declined').length,
    unanswered_count: unansweredCallUps.length,
  };
}
