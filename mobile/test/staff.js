import { mockData, mockRoute } from './apiMock';

/** Answers `GET /sessions`, with its `from`, `to` and `coach_id` filters, and `GET /sessions/:id`. */
export function mockSessions(sessions) {
  mockRoute('GET /sessions').reply(({ params: { from, to, coach_id } }) => {
    const data = sessions
      .filter((session) => !from || session.starts_at >= from)
      .filter((session) => !to || session.starts_at < to)
      .filter((session) => !coach_id || session.coach_id === coach_id);
    return [200, { data, meta: { next_cursor: null } }];
  });
  sessions.forEach((session) => mockData(`GET /sessions/${session.id}`, session));
}
