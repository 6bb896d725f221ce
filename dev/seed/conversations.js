// A conversation is with `staffKey`, or else in the player's group. A message is [sender's account key, time,
// text or { fileName }]; its time is [days from today, clock time], or a number of minutes before now.
// Everyone has read everything, except the last `unreadCounts` messages, by account key.

export const DRAW_FILE_NAME = 'Tableau régional.pdf';

export const CONVERSATIONS = [
  {
    playerKey: 'lea',
    staffKey: 'coach',
    unreadCounts: { martin: 3, coach: 1 },
    messages: [
      ['family', [-9, '08:12'], 'Bonjour Julien, le cordage de Léa a cassé hier. Vous avez une adresse ?'],
      ['coach', [-9, '09:03'], 'Déposez la raquette à l’accueil, je m’en occupe pour mercredi.'],
      ['martin', [-9, '09:10'], 'Merci ! Je passe ce soir.'],
      ['coach', [-1, '18:44'], { fileName: 'serve-portrait.mp4' }],
      [
        'coach',
        [-1, '18:45'],
        'Léa a très bien servi aujourd’hui. J’ai ajouté la vidéo avec deux annotations.',
      ],
      ['family', [-1, '19:22'], 'Elle l’a déjà regardée cinq fois !'],
      ['coach', 95, { fileName: DRAW_FILE_NAME }],
      ['coach', 94, 'Premier match à 9 h 30. Pouvez-vous être là pour 8 h 45 ?'],
      ['family', 70, 'Oui, nous y serons.'],
      ['family', 12, 'Faut-il prévoir un pique-nique ?'],
    ],
  },
  {
    playerKey: 'lea',
    unreadCounts: { family: 2, martin: 2, specialist: 1 },
    messages: [
      ['coach', [-5, '12:05'], 'Le championnat approche : on allège la charge la semaine prochaine ?'],
      ['specialist', [-5, '12:31'], 'Oui. Deux séances courtes, surtout de la vivacité.'],
      ['specialist', [-5, '12:32'], { fileName: 'footwork.jpg' }],
      ['family', [-5, '18:02'], 'Parfait, merci à tous les trois.'],
      ['specialist', 48, 'Voici l’échauffement à faire avant le match : https://example.org/echauffement'],
      ['osteopath', 31, 'Je peux voir Léa jeudi à 17 h pour un dernier contrôle.'],
    ],
  },
  {
    playerKey: 'hugo',
    staffKey: 'coach',
    messages: [
      ['coach', [-3, '11:15'], { fileName: 'racket.jpg' }],
      ['coach', [-3, '11:15'], 'Cette raquette est restée sur le court 2. C’est celle de Hugo ?'],
      ['martin', [-3, '11:40'], 'Oui ! Il la récupère samedi, merci.'],
    ],
  },
  {
    playerKey: 'lea',
    staffKey: 'sectionHead',
    messages: [
      ['family', [-20, '13:30'], 'Bonjour Anne, reste-t-il de la place au prochain stage ?'],
      ['sectionHead', [-20, '15:12'], 'Bonjour, oui : j’ai inscrit Léa pour toute la semaine.'],
    ],
  },
  {
    playerKey: 'lea',
    staffKey: 'committeeHead',
    messages: [
      [
        'committeeHead',
        [-12, '10:20'],
        'Bonjour, nous serions ravis de revoir Léa au prochain rassemblement.',
      ],
      ['family', [-12, '12:45'], 'Avec plaisir, elle a adoré le dernier.'],
    ],
  },
  {
    playerKey: 'eloise',
    staffKey: 'coach',
    unreadCounts: { coach: 2 },
    messages: [
      ['swiatek', 26, 'Bonjour, Éloïse aura dix minutes de retard mercredi : rendez-vous chez le dentiste.'],
      ['swiatek', 25, 'C’est son grand-père qui viendra la chercher.'],
    ],
  },
  {
    playerKey: 'noe',
    staffKey: 'coach',
    messages: [
      ['twinsFamily', [-2, '20:10'], 'Noé aimerait essayer un tournoi. Est-ce trop tôt ?'],
      ['coach', [-2, '20:41'], 'Pas du tout ! Un format sur une journée serait idéal pour commencer.'],
    ],
  },
  {
    playerKey: 'yasmine',
    staffKey: 'coach',
    unreadCounts: { parentCoach: 1 },
    messages: [['coach', [-1, '19:05'], 'Karim, Yasmine est prête pour les matchs par équipes. Partants ?']],
  },
  {
    playerKey: 'alice',
    staffKey: 'parentCoach',
    messages: [
      ['lambert', [-4, '17:20'], 'Quelle taille de raquette conseillez-vous pour Alice ?'],
      ['parentCoach', [-4, '18:00'], 'Une 23 pouces. Le club en prête pour essayer.'],
    ],
  },
  {
    playerKey: 'fatou',
    unreadCounts: { sectionHead: 1 },
    messages: [
      ['sectionHead', [-1, '09:00'], 'Fatou enchaîne deux tournois ce mois-ci. Comment récupère-t-elle ?'],
      ['traore', [-1, '12:18'], 'Très bien, elle suit le programme de Sofia tous les soirs.'],
    ],
  },
];
