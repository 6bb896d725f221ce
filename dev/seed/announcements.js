import { randomUUID } from 'node:crypto';
import { runQuery } from '@tamis/server/database/query.js';
import { createAnnouncement } from '@tamis/server/services/announcements.service.js';
import { announceCancellation } from '@tamis/server/services/cancellations.service.js';
import dayjs from 'dayjs';
import { getClassSession } from './classes.js';
import { switchAccount } from './context.js';
import { subtractDays } from './dates.js';

const ANNOUNCEMENTS = [
  {
    authorKey: 'admin',
    ageDays: 19,
    scope: 'families',
    title: 'Licences et attestations de santé',
    body: 'Les licences de la saison sont prêtes. Pensez à déposer l’attestation de santé de votre enfant dans son profil.',
  },
  {
    authorKey: 'committeeHead',
    ageDays: 11,
    scope: 'families',
    title: 'Journée de détection départementale',
    body: 'Le comité réunira son groupe pendant les prochaines vacances. Les horaires vous seront envoyés avec la convocation.',
  },
  {
    authorKey: 'admin',
    ageDays: 6,
    scope: 'staff',
    title: 'Nouveau local à matériel',
    body: 'Les paniers et les plots sont désormais rangés derrière le court 4. La clé est à l’accueil.',
  },
  {
    authorKey: 'coach',
    ageDays: 4,
    scope: 'classes',
    classKeys: ['u10', 'u12'],
    title: 'Corde à sauter et gourde',
    body: 'Nous commençons un cycle sur le jeu de jambes. Merci de glisser une corde à sauter et une gourde dans le sac de votre enfant.',
  },
  {
    authorKey: 'sectionHead',
    ageDays: 1,
    scope: 'organisation',
    title: 'Fête de l’école de tennis',
    body: 'Rendez-vous le premier samedi du mois prochain, de 14 h à 18 h : doubles parents-enfants, ateliers et goûter.\n\nNous cherchons encore quelques bénévoles pour la buvette. Faites-vous connaître à l’accueil !',
  },
];

async function seedRainCancellation(context, demo) {
  const session = await getClassSession(context, demo, { classKey: 'u8Games', dayOffset: -1 });
  const now = dayjs(session.starts_at).subtract(3, 'hour').toDate();
  await announceCancellation(await switchAccount({ ...context, now }, demo.accounts.coach), {
    id: randomUUID(),
    session_ids: [session.id],
    body: 'La pluie rend les courts impraticables. Rendez-vous à la prochaine séance !',
  });
}

/** Most recipients have read each announcement. The main family and coach have read all but the latest. */
async function seedReadings(context, { family, coach }) {
  await runQuery(context, {
    text: `
      UPDATE announcement_recipients
      SET read_at = created_at + length(display_name) * interval '7 minutes'
      FROM accounts
      WHERE accounts.id = account_id AND CASE
        WHEN account_id = ANY ($1) THEN created_at < $2::timestamptz - interval '2 days'
        ELSE length(display_name) % 4 <> 1
      END
    `,
    values: [[family.id, coach.id], context.now],
  });
}

export async function seedAnnouncements(context, demo) {
  for (const { authorKey, ageDays, classKeys, ...fields } of ANNOUNCEMENTS) {
    const now = subtractDays(context.now, ageDays);
    await createAnnouncement(await switchAccount({ ...context, now }, demo.accounts[authorKey]), {
      ...fields,
      id: randomUUID(),
      series_ids: classKeys?.map((key) => demo.classes[key].id),
    });
  }
  await seedRainCancellation(context, demo);
  await seedReadings(context, demo.accounts);
}
