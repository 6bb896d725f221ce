import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createMarkedClass, markPlayerArchived, PERIOD } from '../support/overview.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function downloadExport({ admin }, query) {
  const url = `${server.url}/attendance/export?${new URLSearchParams({ ...PERIOD, ...query })}`;
  return downloadFile(url, { Authorization: `Bearer ${admin.token}` });
}

async function listExportedRows(club, query) {
  const { content } = await downloadExport(club, query);
  return parse(content, { bom: true, delimiter: ';', columns: true });
}

describe('the attendance export', () => {
  it('has a byte order mark, semicolons and the language of a French account', async () => {
    const club = await createClubFixture(server);
    await getData(club.admin.client.patch('/me', { locale: 'fr' }));
    await createMarkedClass(club, ['present', 'expected']);

    const { content } = await downloadExport(club);

    expect(content.toString().split('\r\n')).toEqual([
      '\ufeffDate;Début;Fin;Entraîneur;Cours;Nom;Prénom;Club;Archivé;Présence',
      '01/01/2025;17:00;18:30;Julien Roche;U12 Competition (mercredi 17:00);Martin;Léa;TC des Tilleuls;;Présent',
      '08/01/2025;17:00;18:30;Julien Roche;U12 Competition (mercredi 17:00);Martin;Léa;TC des Tilleuls;;Non pointé',
      '',
    ]);
  });

  it('totals each player in each class', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present', 'present', 'late', 'absent', 'expected']);

    const { content } = await downloadExport(club, { layout: 'totals' });

    expect(content.toString().split('\r\n')).toEqual([
      '\ufeffClass;Last name;First name;Club;Archived;Present;Late;Absent;Excused;Not marked;Attendance (%)',
      'U12 Competition (Wednesday 17:00);Martin;Léa;TC des Tilleuls;;2;1;1;0;1;75',
      '',
    ]);
  });

  it('is named after its period', async () => {
    const { headers } = await downloadExport(await createClubFixture(server));

    expect(headers.get('Content-Disposition')).toContain('attendance_2025-01-01_2025-06-30.csv');
  });

  it('keeps to its period', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present', 'late', 'absent']);

    const rows = await listExportedRows(club, { from: '2025-01-08', to: '2025-01-08' });

    expect(rows).toMatchObject([{ Attendance: 'Late' }]);
  });

  it('keeps to its class', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present']);
    await createSession(club, { title: 'Easter camp', starts_at: '2025-04-15T08:00Z' });

    const rows = await listExportedRows(club, { class_id: 'one_off' });

    expect(rows).toMatchObject([{ Class: 'Easter camp (one-off session)', Start: '10:00' }]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['<b>Zoé</b>', '<b>Zoé</b>'],
    ['Zoé; "Zo", Œ', 'Zoé; "Zo", Œ'],
  ])('keeps the name %s as text', async (first_name, expectedCell) => {
    const club = await createClubFixture(server);
    await getData(club.admin.client.patch(`/players/${club.player.id}`, { first_name }));
    await createMarkedClass(club, ['present']);

    expect(await listExportedRows(club)).toMatchObject([{ 'First name': expectedCell }]);
  });

  it('leaves out the absence reason', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: '2025-04-15T08:00Z' });
    await sendAttendanceUpdate(club.coach, {
      session,
      player: club.player,
      status: 'excused',
      reason: 'injury',
    });

    const { content } = await downloadExport(club);

    expect(content.toString()).toContain('Excused');
    expect(content.toString()).not.toMatch(/injury/i);
  });

  it('flags the rows of an archived player', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present']);

    await markPlayerArchived(server, club.player);

    expect(await listExportedRows(club)).toMatchObject([{ 'First name': 'Léa', Archived: 'Yes' }]);
  });
});
