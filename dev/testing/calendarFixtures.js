import ICAL from 'ical.js';
import { getData } from './apiClient.js';

export function postCalendar(account, audience = 'family') {
  return account.client.post('/me/calendars', { audience });
}

export async function createCalendarUrl(account, audience) {
  const { url } = await getData(postCalendar(account, audience));
  return url;
}

export async function fetchCalendarText(url) {
  const response = await fetch(url);
  return response.text();
}

/** Returns each event's values by property name. The parser shares no code with the server's generator. */
export async function fetchCalendarEvents(url) {
  const [, , events] = ICAL.parse(await fetchCalendarText(url));
  return events.map(([, properties]) =>
    Object.fromEntries(properties.map(([name, , , value]) => [name, value])),
  );
}

export async function fetchCalendarSummaries(url) {
  const events = await fetchCalendarEvents(url);
  return events.map((event) => event.summary);
}
