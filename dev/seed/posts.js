import { createComment } from '@tamis/server/services/comments.service.js';
import { storeFile } from '@tamis/server/services/files.service.js';
import { createPost } from '@tamis/server/services/posts.service.js';
import { switchAccount } from './context.js';
import { getDemoInstant } from './dates.js';
import { readDemoMedia, VOICE_NOTE_WAVEFORM } from './demoMedia.js';

// Oldest first. Days are counted from today. A comment is [account key, time on the same day, text].
const POSTS = {
  serveLandscape: {
    playerKey: 'lea',
    authorKey: 'coach',
    dayOffset: -38,
    time: '18:40',
    fileName: 'serve-landscape.mp4',
    fields: {
      kind: 'video',
      caption: 'Point de départ au service : les jambes restent tendues, le coude est bas.',
    },
    comments: [['family', '20:15', 'Merci Julien, on voit très bien ce qu’il faut travailler.']],
  },
  racket: {
    playerKey: 'hugo',
    authorKey: 'coach',
    dayOffset: -16,
    time: '11:20',
    fileName: 'racket.jpg',
    fields: {
      kind: 'photo',
      caption: 'La raquette de 25 pouces essayée ce matin. C’est la bonne taille pour Hugo.',
    },
  },
  footwork: {
    playerKey: 'lea',
    authorKey: 'specialist',
    isForGroup: true,
    dayOffset: -11,
    time: '19:05',
    fileName: 'footwork.jpg',
    fields: { kind: 'photo', caption: 'Échelle de rythme : des appuis de plus en plus légers.' },
    comments: [['osteopath', '21:00', 'Très bien. Pensez aux étirements des mollets après chaque série.']],
  },
  forehand: {
    playerKey: 'lea',
    authorKey: 'coach',
    dayOffset: -6,
    time: '18:35',
    fileName: 'forehand.jpg',
    fields: { kind: 'photo', caption: 'Belle préparation en coup droit, les épaules sont bien tournées.' },
  },
  rally: {
    playerKey: 'hugo',
    authorKey: 'coach',
    dayOffset: -4,
    time: '11:10',
    fileName: 'rally.jpg',
    fields: { kind: 'photo', caption: 'Record battu : 24 échanges sans faute !' },
    comments: [['martin', '12:30', 'Il nous en a parlé pendant tout le déjeuner.']],
  },
  voiceNote: {
    playerKey: 'lea',
    authorKey: 'specialist',
    isForGroup: true,
    dayOffset: -3,
    time: '19:10',
    fileName: 'voice-note.m4a',
    fields: { kind: 'voice', waveform: VOICE_NOTE_WAVEFORM },
  },
  servePortrait: {
    playerKey: 'lea',
    authorKey: 'coach',
    dayOffset: -1,
    time: '18:42',
    fileName: 'serve-portrait.mp4',
    fields: {
      kind: 'video',
      caption: 'Service : bien meilleure poussée des jambes. Regardez la flexion des genoux.',
    },
    comments: [
      ['family', '19:20', 'Quelle différence en un mois ! Elle l’a déjà regardée cinq fois.'],
      ['martin', '19:48', 'Y a-t-il un exercice à faire à la maison ?'],
      [
        'coach',
        '20:05',
        'Dix lancers de balle par jour, sans frapper : la balle doit retomber devant le pied avant.',
      ],
    ],
  },
};

async function findGroupId({ models, transaction }, player) {
  const group = await models.SharingGroup.findOne({
    where: { player_id: player.id, org_id: player.org_id },
    transaction,
  });
  return group.id;
}

async function seedPost(context, { accounts, players, todayDate }, definition) {
  const { playerKey, authorKey, isForGroup, dayOffset, time, fileName, fields, comments = [] } = definition;
  const player = players[playerKey];

  function switchAccountAt(accountKey, clockTime) {
    const now = getDemoInstant(todayDate, dayOffset, clockTime);
    return switchAccount({ ...context, now }, accounts[accountKey]);
  }

  const authorContext = await switchAccountAt(authorKey, time);
  const post = await createPost(authorContext, {
    ...fields,
    player_id: player.id,
    group_id: isForGroup ? await findGroupId(context, player) : null,
    file_key: await storeFile(authorContext, await readDemoMedia(fileName)),
  });
  for (const [accountKey, commentTime, body] of comments) {
    await createComment(await switchAccountAt(accountKey, commentTime), post.id, { body });
  }
  return post;
}

export async function seedPosts(context, demo) {
  const posts = {};
  for (const [key, definition] of Object.entries(POSTS)) {
    posts[key] = await seedPost(context, demo, definition);
  }
  return posts;
}
