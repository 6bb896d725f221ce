export const notificationTexts = {
  attendance_absent: {
    title: 'Absence notée pour {{player_name}}',
    body: 'Séance du {{date}} à {{time}}.',
  },
  attendance_late: {
    title: 'Retard noté pour {{player_name}}',
    body: 'Séance du {{date}} à {{time}}.',
  },
  attendance_corrected: {
    title: 'Appel corrigé pour {{player_name}}',
    body_present: '{{player_name}} était bien à la séance du {{date}} à {{time}}.',
    body_excused: 'L’absence du {{date}} à {{time}} est désormais excusée.',
    body_expected: 'Le pointage de la séance du {{date}} à {{time}} a été effacé.',
  },
  absence_reported: {
    title: 'Absence signalée pour {{player_name}}',
    body_one: 'Séance du {{date}} à {{time}}.',
    body_other: '{{count, number}} séances, à partir du {{date}} à {{time}}.',
  },
  absence_withdrawn: {
    title: '{{player_name}} viendra finalement',
    body_one: 'Séance du {{date}} à {{time}}.',
    body_other: '{{count, number}} séances, à partir du {{date}} à {{time}}.',
  },
  session_cancelled: {
    title_family_one: 'Séance annulée pour {{player_name}}',
    title_family_other: 'Séances annulées pour {{player_name}}',
    title_staff_one: 'Votre séance est annulée',
    title_staff_other: 'Vos séances sont annulées',
    body_one: 'La séance du {{date}} à {{time}} n’aura pas lieu.',
    body_other: '{{count, number}} séances n’auront pas lieu, à partir du {{date}} à {{time}}.',
  },
  session_restored: {
    title_family_one: 'Séance rétablie pour {{player_name}}',
    title_family_other: 'Séances ajoutées pour {{player_name}}',
    title_staff_one: 'Votre séance est rétablie',
    title_staff_other: 'Séances ajoutées à votre cours',
    body_one: 'La séance du {{date}} à {{time}} aura finalement lieu.',
    body_other: '{{count, number}} séances auront finalement lieu, à partir du {{date}} à {{time}}.',
  },
  session_changed: {
    title_family_one: 'Séance modifiée pour {{player_name}}',
    title_family_other: 'Séances modifiées pour {{player_name}}',
    title_staff_one: 'Votre séance est modifiée',
    title_staff_other: 'Vos séances sont modifiées',
    body_one: 'Désormais le {{date}}, {{time}} – {{end_time}} · {{court}}',
    body_other: 'Chaque semaine à partir du {{date}}, {{time}} – {{end_time}} · {{court}}',
  },
  session_assigned: {
    title_one: 'Une séance vous est confiée',
    title_other: 'Des séances vous sont confiées',
    body_one: 'Le {{date}}, {{time}} – {{end_time}} · {{court}}',
    body_other: '{{count, number}} séances, à partir du {{date}} à {{time}}.',
  },
  session_unassigned: {
    title_one: 'Un autre entraîneur assure votre séance',
    title_other: 'Un autre entraîneur assure vos séances',
    body_one: 'Séance du {{date}} à {{time}}.',
    body_other: '{{count, number}} séances, à partir du {{date}} à {{time}}.',
  },
  cancellation_announced: {
    title_family_one: 'Séance annulée pour {{player_names}}',
    title_family_other: 'Séances annulées pour {{player_names}}',
    title_staff_one: 'Votre séance est annulée',
    title_staff_other: 'Vos séances sont annulées',
    body_one: 'La séance du {{date}} à {{start_times}} n’aura pas lieu.',
    body_other: 'Les séances du {{date}} à {{start_times}} n’auront pas lieu.',
    conjunction: 'et',
  },
  announcement_added: {
    title: '{{author_name}} a publié une annonce',
    body: '{{organisation_name}}',
  },
  announcement_corrected: {
    title: '{{author_name}} a corrigé une annonce',
    body: '{{organisation_name}}',
  },
  physical_programme_added: {
    title: 'Nouveau programme physique pour {{player_name}}',
    body: 'Préparé par {{author_name}}.',
  },
  physical_programme_changed: {
    title: 'Programme physique mis à jour pour {{player_name}}',
    body: 'Modifié par {{author_name}}.',
  },
  attachment_added: {
    title_family: 'Nouveau fichier pour {{player_name}}',
    title_staff: '{{author_name}} a partagé un fichier',
    body: 'Séance du {{date}} à {{time}}.',
  },
  post_added: {
    title_photo: 'Nouvelle photo pour {{player_name}}',
    title_video: 'Nouvelle vidéo pour {{player_name}}',
    title_voice: 'Nouvelle note vocale pour {{player_name}}',
    body: 'Publiée par {{author_name}}.',
  },
  posts_added: {
    title: '{{count, number}} nouveaux médias pour {{player_name}}',
    body: 'Publiés par {{author_name}}.',
  },
  annotation_added: {
    title: 'Nouvelle analyse de posture pour {{player_name}}',
    body: '{{author_name}} a annoté une vidéo.',
  },
  comment_added: {
    title: '{{author_name}} a laissé un commentaire',
    body_photo: 'Sous une photo publiée pour {{player_name}}.',
    body_video: 'Sous une vidéo publiée pour {{player_name}}.',
    body_voice: 'Sous une note vocale publiée pour {{player_name}}.',
  },
  remark_added: {
    title: 'Nouvelle remarque pour {{player_name}}',
    body: 'Écrite par {{author_name}}.',
  },
  objectives_set: {
    title: 'Nouveaux objectifs pour {{player_name}}',
    body: 'Fixés par {{author_name}}.',
  },
  objectives_changed: {
    title: 'Objectifs mis à jour pour {{player_name}}',
    body: 'Modifiés par {{author_name}}.',
  },
  review_published: {
    title: 'Nouveau bilan trimestriel pour {{player_name}}',
    body: 'Publié par {{author_name}}.',
  },
  review_corrected: {
    title: 'Bilan corrigé pour {{player_name}}',
    body: '{{author_name}} a publié une nouvelle version.',
  },
  message_received: {
    title: '{{author_name}} vous a écrit',
    body_one: 'Nouveau message concernant {{player_name}}.',
    body_other: '{{count, number}} nouveaux messages concernant {{player_name}}.',
  },
  call_up_issued: {
    title: 'Convocation pour {{player_name}}',
    body: '{{tournament_name}}. Merci de répondre avant le {{deadline_date}} à {{deadline_time}}.',
  },
  call_up_reminder: {
    title: 'Rappel de convocation pour {{player_name}}',
    body: '{{tournament_name}}. Merci de répondre avant le {{deadline_date}} à {{deadline_time}}.',
  },
  call_up_changed: {
    title: 'Convocation modifiée pour {{player_name}}',
    body: '{{tournament_name}}. Le message ou la date limite a changé.',
  },
  call_up_withdrawn: {
    title: 'Convocation retirée pour {{player_name}}',
    body: '{{tournament_name}}. Vous n’avez rien à faire.',
  },
  call_up_answered: {
    title_accepted: 'Convocation acceptée pour {{player_name}}',
    title_declined: 'Convocation déclinée pour {{player_name}}',
    body: '{{tournament_name}}. Réponse donnée par {{guardian_name}}.',
  },
  programme_entry_changed: {
    title_planned: 'Tournoi prévu pour {{player_name}}',
    title_entered: 'Inscription confirmée pour {{player_name}}',
    title_withdrawn: '{{player_name}} ne participe plus à un tournoi',
    body: '{{tournament_name}}, {{start_date}}.',
  },
  tournament_changed: {
    title: 'Tournoi modifié pour {{player_name}}',
    body_one: '{{tournament_name}}, désormais le {{start_date}} · {{location}}',
    body_other: '{{tournament_name}}, désormais du {{start_date}} au {{end_date}} · {{location}}',
  },
  tournament_cancelled: {
    title: 'Tournoi annulé pour {{player_name}}',
    body: '{{tournament_name}} ({{start_date}}) n’aura pas lieu.',
  },
  club_coach_changed: {
    title_chosen: 'Nouvel entraîneur de club pour {{player_name}}',
    title_removed: '{{player_name}} n’a plus d’entraîneur de club',
    title_staff: 'Vous entraînez désormais {{player_name}} au club',
    body_chosen: '{{author_name}} a choisi {{coach_name}}, qui a désormais accès au dossier.',
    body_removed: 'Modification faite par {{author_name}}.',
    body_staff: 'Choix enregistré par {{author_name}}.',
  },
  consent_changed: {
    title_given: 'Photos et vidéos autorisées pour {{player_name}}',
    title_refused: 'Photos et vidéos refusées pour {{player_name}}',
    body: '{{guardian_name}} a répondu pour votre famille.',
  },
  group_created: {
    title: 'Un groupe de partage pour {{player_name}}',
    body: '{{member_name}} l’a créé. Chaque nouveau membre vous sera signalé.',
  },
  group_member_added: {
    title_family: '{{member_name}} suit désormais {{player_name}}',
    title_staff: 'Vous suivez désormais {{player_name}}',
    body_family: 'Nouveau membre d’un groupe de partage. Contactez l’entraîneur en cas d’erreur.',
    body_staff: 'Vous faites partie de son groupe de partage.',
  },
  share_created: {
    title: 'Suivi partagé pour {{player_name}}',
    body: '{{organisation_name}} a désormais accès à son dossier. Voyez ce qui est partagé.',
  },
  share_revoked: {
    title: 'Fin d’un partage pour {{player_name}}',
    body: '{{organisation_name}} n’a plus accès à son dossier. Vous gardez l’historique.',
  },
  shared_player_added: {
    title: 'Vous suivez désormais {{player_name}}',
    body: '{{organisation_name}} partage son suivi avec vous.',
  },
  shared_player_removed: {
    title: 'Le suivi d’un joueur n’est plus partagé',
    body: '{{organisation_name}} a mis fin au partage. Vérifiez vos prochaines séances et convocations.',
  },
  account_deletion_requested: {
    title: 'Demande de suppression',
    body: '{{author_name}} demande la suppression de son compte.',
  },
  account_deletion_declined: {
    title: 'Demande de suppression refusée',
    body: 'Votre compte est conservé. Un administrateur peut vous en donner la raison.',
  },
  player_deletion_requested: {
    title: 'Demande de suppression pour {{player_name}}',
    body_staff: '{{author_name}} demande la suppression de ce dossier.',
    body_family:
      '{{author_name}} demande la suppression de ce dossier. En cas de désaccord, contactez le club.',
  },
  player_deletion_declined: {
    title: 'Demande de suppression refusée pour {{player_name}}',
    body: 'Le dossier est conservé. Le club peut vous en donner la raison.',
  },
  player_erased: {
    title: 'Le dossier de votre enfant a été supprimé',
    body: '{{organisation_name}} l’a supprimé définitivement, avec tous ses fichiers.',
  },
  document_expiring: {
    title: 'Un document est à renouveler pour {{player_name}}',
    body: 'Il expire d’ici un mois. Retrouvez-le dans son profil.',
  },
  player_archived: {
    title: 'Fiche archivée pour {{player_name}}',
    body: 'Plus aucune séance n’est prévue, et vous gardez tout l’historique. Contactez le club en cas d’erreur.',
  },
  player_restored: {
    title: 'Fiche réactivée pour {{player_name}}',
    body: 'Ses prochaines séances s’afficheront dès qu’elles seront planifiées.',
  },
  guardian_linked: {
    title: 'Un proche suit désormais {{player_name}}',
    body: 'Le club a donné l’accès à {{guardian_name}}. Contactez le club en cas d’erreur.',
  },
};
