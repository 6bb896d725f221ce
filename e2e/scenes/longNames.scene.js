import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { openPlayer, pressButton, scrollToHeading, selectTab } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { scene } from '../support/scenes.js';
import { launchDuringClass } from '../support/today.js';

const PLAYER_NAME = 'Léa-Marguerite Éléonore';

// Every name keeps its beginning, by which the scenes find it, and ends near its length limit.
scene.beforeEach(({ server }) =>
  server.database.owner.query(`
    UPDATE players SET first_name = '${PLAYER_NAME}' WHERE first_name = 'Léa';
    UPDATE players SET
      last_name = last_name || ' de La Rochefoucauld-Andrianampoinimerina',
      emergency_name = emergency_name || ' de Montesquiou-Fezensac, sa grand-mère maternelle';
    UPDATE accounts SET display_name = display_name || ' de Montesquiou-Fezensac Razafindrakotomanana';
    UPDATE organisations SET name = name || ' et de Saint-Rémy-en-Bouzemont-Saint-Genest-et-Isson';
    UPDATE session_series SET
      title = title || ', perfectionnement et préparation aux championnats',
      court = left(court || ' du complexe Suzanne-Lenglen', 40);
    UPDATE sessions SET
      title = title || ', perfectionnement et préparation aux championnats',
      court = left(court || ' du complexe Suzanne-Lenglen', 40);
    UPDATE sharing_groups SET name = name || ', réathlétisation et préparation des championnats interrégionaux';
    UPDATE group_members SET role_label = 'Kinésithérapeute du sport et ostéopathe';
    UPDATE tournaments SET
      name = name || ' de la communauté d’agglomération du Beaujolais',
      category = 'Moins de 12 ans, filles, deuxième année',
      location = location || ', complexe sportif intercommunal Suzanne-Lenglen, 1250 avenue du Maréchal-de-Lattre-de-Tassigny';
    UPDATE match_results SET event_name = event_name || ' de la communauté d’agglomération du Beaujolais'
      WHERE tournament_id IS NULL;
    UPDATE files SET file_name =
      replace(file_name, '.', '_version_définitive_corrigée_après_la_réunion_des_entraîneurs (copie 2).');
    UPDATE attachments SET file = describe_file(files) FROM files WHERE key = file_key;
    UPDATE messages SET file = describe_file(files) FROM files WHERE key = attachment_key;
  `),
);

/** Opens the screen behind the button `buttonName`, captures it as `long-NAME` and goes back. */
async function captureSubscreen({ page, captureScreen, t }, buttonName, name) {
  await pressButton(page, buttonName);
  await captureScreen(page, `long-${name}`);
  await pressButton(page, t('common:back'));
}

async function launchAsFamily(launchApp) {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, PLAYER_NAME);
  return page;
}

scene("long names, a family's schedule", async ({ launchApp, captureScreen, t }) => {
  const page = await launchAsFamily(launchApp);
  const app = { page, captureScreen, t };
  await captureScreen(page, 'long-schedule');
  await pressButton(page, t('family:switcher.label', { name: PLAYER_NAME }));
  await captureScreen(page, 'long-switcher');
  await pressButton(page, t('common:close'));
  await captureSubscreen(app, t('notifications:title'), 'inbox');
  await captureSubscreen(app, new RegExp(`^${t('training:title')}`), 'training');

  await scrollToHeading(page, t('schedule:weeks.nextWeek'));
  await captureScreen(page, 'long-schedule-sessions');
  await pressButton(page, 'U12 Compétition');
  await captureScreen(page, 'long-session-sheet');
  await pressButton(page, t('common:close'));

  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'long-call-ups');
  await selectTab(page, t('tournaments:segments.programme'));
  await captureScreen(page, 'long-programme');
  await pressButton(page, 'Circuit départemental');
  await captureScreen(page, 'long-tournament');
});

scene("long names, a family's other tabs", async ({ launchApp, captureScreen, t }) => {
  const page = await launchAsFamily(launchApp);
  const app = { page, captureScreen, t };
  await selectTab(page, t('tabs:progress'));
  await page.getByText('Open des Tilleuls').filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-results');
  await selectTab(page, t('progress:segments.remarks'));
  await captureScreen(page, 'long-remarks');
  await selectTab(page, t('media:title'));
  await captureScreen(page, 'long-feed');

  await selectTab(page, t('threads:title'));
  await captureScreen(page, 'long-threads');
  await captureSubscreen(app, t('threads:new.title'), 'recipients');
  await captureSubscreen(app, 'Équipe Léa', 'group-thread');
  await captureSubscreen(app, 'pique-nique', 'thread');

  await selectTab(page, t('tabs:profile'));
  await captureScreen(page, 'long-profile');
  await captureSubscreen(app, t('profile:contacts.edit'), 'contacts-form');
  await scrollToHeading(page, t('groups:sectionTitle'));
  await captureScreen(page, 'long-profile-groups');
  await captureSubscreen(app, 'Équipe Léa', 'group');
  await captureSubscreen(app, /^Comité du Val/, 'share');
});

scene('long names, coach', async ({ launchApp, captureScreen, t }) => {
  const page = await launchDuringClass(launchApp, TEST_LOGINS.coach);
  const app = { page, captureScreen, t };
  await captureScreen(page, 'long-today');
  await scrollToHeading(page, t('today:alsoToday'));
  await captureScreen(page, 'long-today-sessions');
  await pressButton(page, t('today:week.previous'));
  await pressButton(page, 'U12 Compétition');
  await captureScreen(page, 'long-roster');
  await captureSubscreen(app, t('attachments:button', { count: 3 }), 'files');
  await pressButton(page, t('common:back'));

  await selectTab(page, t('media:title'));
  await captureScreen(page, 'long-feed-staff');
  await selectTab(page, t('threads:title'));
  await captureScreen(page, 'long-threads-staff');
  await selectTab(page, t('tabs:players'));
  await captureScreen(page, 'long-players');
  await captureSubscreen(app, t('reviews:worklist.title'), 'worklist');
  await openPlayer(page, PLAYER_NAME);
  await captureScreen(page, 'long-player');
  await captureSubscreen(app, t('remarks:add.action'), 'remark-form');
  await scrollToHeading(page, t('players:nextSessions'));
  await captureScreen(page, 'long-player-sessions');
});

scene('long names, section head', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  const app = { page, captureScreen, t };
  await captureSubscreen(app, t('announcements:title'), 'announcements');

  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'long-call-ups-staff');
  await captureSubscreen(app, 'Beaujolais', 'tournament-players');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('overview:title'));
  for (const name of ['absences', 'unmarked', 'certificates']) {
    const titles = [1, 2].map((count) => t(`overview:${name}.title`, { count }));
    await captureSubscreen(app, new RegExp(titles.join('|')), `overview-${name}`);
  }
  await captureSubscreen(app, t('overview:classes.seeAll'), 'overview-classes');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('sessions:manage'));
  await captureScreen(page, 'long-classes');
  await pressButton(page, 'perfectionnement');
  await captureScreen(page, 'long-class');
  await pressButton(page, t('series:roster.add'));
  await captureScreen(page, 'long-class-form');
});

scene('long names, admin', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  const app = { page, captureScreen, t };
  await selectTab(page, t('tabs:admin'));
  await captureSubscreen(app, t('audit:title'), 'audit-log');
  await page.getByRole('searchbox').fill('Martin');
  await captureScreen(page, 'long-admin-accounts');
  await pressButton(page, 'Claire Martin');
  await captureScreen(page, 'long-admin-account');
  await pressButton(page, PLAYER_NAME);
  await captureScreen(page, 'long-admin-player');
});

scene('long names, specialist and committee', async ({ launchApp, captureScreen, t }) => {
  const specialistPage = await launchApp(TEST_LOGINS.specialist);
  await captureScreen(specialistPage, 'long-specialist');
  await pressButton(specialistPage, t('me:title'));
  await captureScreen(specialistPage, 'long-account');

  const committeePage = await launchApp(TEST_LOGINS.committeeHead);
  await selectTab(committeePage, t('tabs:players'));
  await captureScreen(committeePage, 'long-committee-players');
  await pressButton(committeePage, t('players:clubs.title'));
  await captureScreen(committeePage, 'long-committee-clubs');
  await committeePage.getByRole('radio', { name: 'TC des Tilleuls' }).click();
  await captureScreen(committeePage, 'long-committee-filtered');
});
