import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { readPdfPages } from '@tamis/dev/testing/pdfText.js';
import { createRankingEntry, createResult, createResults } from '@tamis/dev/testing/resultFixtures.js';
import { postAssessment, postObjective } from '@tamis/dev/testing/reviewFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createLeagueFixture, sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** Previews an assessment of 2025-Q4. The result also has the PDF's `pages` and whole `text`. */
async function createPreview(account, player, { content = { summary: 'Good.' }, locale } = {}) {
  const assessment = await getData(postAssessment(account, player, { content }));
  const preview = await getData(account.client.post(`/assessments/${assessment.id}/preview`, { locale }));
  const pages = await readPdfPages((await downloadFile(preview.file.url)).content);
  return { ...preview, pages, text: pages.join(' ') };
}

async function createPlayerFixture(guardianLocales, fields) {
  const { organisation, admin } = await createClubFixture(server);
  const guardians = await Promise.all(
    guardianLocales.map((locale) => createActiveAccount(server, organisation, { role: 'family', locale })),
  );
  return { admin, player: await createPlayer(admin, { guardians, ...fields }) };
}

describe('the PDF of a full quarter', () => {
  let preview;

  beforeAll(async () => {
    const { club, committee } = await createLeagueFixture(server);
    const { admin, player } = club;
    await sharePlayer(club, committee.organisation);
    await getData(postObjective(admin, player, { items: ['Serve', 'Volley'], achieved_items: ['Serve'] }));
    await getData(postObjective(committee.admin, player, { items: ['Committee objective'] }));
    await createResult(committee.admin, player, { event_name: 'Committee event' });
    await createResults(admin, player, [
      { date: '2025-09-30', event_name: 'Earlier event' },
      { date: '2025-10-01', event_name: 'Autumn Open', round: 'semi_final', opponent_ranking: '30' },
      { date: '2025-12-31', score: '4-6 3-6', won: false },
    ]);
    for (const [date, ranking] of [
      ['2025-09-02', '30/3'],
      ['2025-12-02', '30/1'],
      ['2026-01-06', '15/4'],
    ]) {
      await createRankingEntry(admin, player, { date, ranking });
    }
    // In Paris, the first session is on 1 October and the last on 1 January.
    for (const [starts_at, status] of [
      ['2025-09-30T22:30Z', 'present'],
      ['2025-11-05T16:00Z', 'late'],
      ['2025-11-12T16:00Z', 'excused'],
      ['2025-12-31T23:30Z', 'absent'],
    ]) {
      await sendAttendanceUpdate(admin, {
        session: await createSession(club, { starts_at }),
        player,
        status,
      });
    }
    preview = await createPreview(admin, player, {
      content: { summary: 'Good.', tactics: 'Bolder.', tactics_level: 2 },
    });
  });

  it.each([
    'Léa Martin October – December 2025 TC des Tilleuls',
    'Ranking 30/1 Up 2 this quarter',
    'Win rate 50% 1 win out of 2',
    'Attendance 67% 2 sessions out of 3',
    'Overall assessment Good. Tactics Improving Bolder. Marc Girard',
    'Objectives Serve Achieved Volley To continue',
    'Attendance 1 on time 1 late 1 excused',
    'Ranking 30/4 30/3 30/2 30/1 30 Sep Oct Nov Dec',
    'Results W Autumn Open 1 October · Semi-final · vs 30 6–4 6–3 L Match 31 December 4–6 3–6',
  ])('reads "%s"', (expectedText) => {
    expect(preview.text).toContain(expectedText);
  });

  it('leaves out the committee’s records, which the league may not read', () => {
    expect(preview.text).not.toContain('Committee');
  });
});

describe('the PDF of an empty quarter, for a French family', () => {
  let preview;

  beforeAll(async () => {
    const { admin, player } = await createPlayerFixture(['fr'], {
      first_name: 'Éloïse',
      last_name: "Świątek-N'Diaye",
    });
    preview = await createPreview(admin, player);
  });

  it.each([
    "Éloïse Świątek-N'Diaye Octobre – décembre 2025",
    'Réussite — Aucune donnée',
    'Palmarès Aucun match n’a été enregistré ce trimestre.',
  ])('reads "%s"', (expectedText) => {
    expect(preview.text).toContain(expectedText);
  });

  it('is named after the player and the quarter', () => {
    expect(preview.file.file_name).toBe(
      "Bilan trimestriel, Éloïse Świątek-N'Diaye, Octobre – décembre 2025.pdf",
    );
  });
});

describe('the PDF of a three-page assessment', () => {
  const words = Array.from({ length: 700 }, (_, index) => `word${index}`);
  let preview;

  beforeAll(async () => {
    const { admin, player } = await createPlayerFixture([], { first_name: '<b>Zoé</b>' });
    const summary = 'Bravo 🎾 <i>Zoé</i> $t(tagline) {{rate}}';
    preview = await createPreview(admin, player, { content: { summary, technique: words.join(' ') } });
  });

  it('has every word, in order', () => {
    expect(preview.text.match(/word\d+/g)).toEqual(words);
  });

  it('numbers its pages', () => {
    expect(preview.pages.map((page) => page.slice(-11))).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('prints markup in a name as text', () => {
    expect(preview.text).toContain('<b>Zoé</b> Martin');
  });

  it('prints emoji and templates as typed', () => {
    expect(preview.text).toContain('Bravo 🎾 <i>Zoé</i> $t(tagline) {{rate}}');
  });
});

describe('the PDF for guardians with different languages', () => {
  it.each([
    [undefined, 'Quarterly review'],
    ['fr', 'Bilan trimestriel'],
  ])('follows the locale %s, or else its English author', async (locale, expectedTitle) => {
    const { admin, player } = await createPlayerFixture(['fr', 'en']);

    const preview = await createPreview(admin, player, { locale });

    expect(preview).toMatchObject({
      family_locales: ['en', 'fr'],
      text: expect.stringContaining(expectedTitle),
    });
  });
});
