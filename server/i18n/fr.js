export const texts = {
  tagline: 'Les progrès de chaque joueur, partagés avec ceux qui l’entourent.',
  defaultRoleLabel: 'Entraîneur',
  attendanceExport: {
    fileName: 'presences',
    date: 'Date',
    start: 'Début',
    end: 'Fin',
    coach: 'Entraîneur',
    class: 'Cours',
    lastName: 'Nom',
    firstName: 'Prénom',
    club: 'Club',
    archived: 'Archivé',
    status: 'Présence',
    rate: 'Taux de présence (%)',
    yes: 'Oui',
    oneOff: 'Séance ponctuelle',
    weekdays: ['dimanche', 'lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi'],
    statuses: {
      present: 'Présent',
      late: 'Retard',
      absent: 'Absent',
      excused: 'Excusé',
      expected: 'Non pointé',
    },
  },
  calendar: {
    names: { family: 'Tamis · Ma famille', staff: 'Tamis · Mes séances' },
    untitledSession: 'Séance de tennis',
    cancelled: 'Annulé',
    revoked: {
      summary: 'Tamis : cet agenda n’est plus mis à jour',
      description:
        'Son adresse a été désactivée ou remplacée, ou le mot de passe du compte a changé. Supprimez cet agenda, puis abonnez-vous de nouveau depuis votre compte dans Tamis.',
    },
  },
  import: {
    familyName: 'Famille {{last_name}}',
    template: {
      fileName: 'joueurs-tamis.csv',
      rows: [
        'Nom;Prénom;Date de naissance;Parent 1;E-mail parent 1;Parent 2;E-mail parent 2;Téléphone d’urgence;Classement;Cours',
        'Exemple;Léa;23/04/2015;Claire Exemple;claire@example.org;Thomas Exemple;thomas@example.org;06 39 98 12 34;NC;',
        'Exemple;Hugo;17/09/2018;Claire Exemple;claire@example.org;;;06 39 98 12 34;Orange;',
      ],
    },
  },
  export: {
    readmeName: 'LISEZMOI.txt',
    title: '{{playerName}} : dossier Tamis',
    introduction:
      'Téléchargé par {{display_name}} le {{date}}. Cette archive contient ce que ce compte pouvait voir sur le joueur, que les informations viennent du club, du comité ou de la ligue.',
    format:
      'Les fichiers .json s’ouvrent dans tout éditeur de texte ; leurs horodatages sont en UTC. Les photos, vidéos, notes vocales et PDF sont dans le dossier qui porte le nom de leur rubrique, et la ligne « file » d’un élément en donne le chemin.',
    medicalNote:
      'Le fichier d’un document médical n’est inclus que si vous faites partie des personnes désignées. Cette archive n’est pas chiffrée : gardez-la en lieu sûr.',
    withoutVideos:
      'Vous avez choisi d’exclure les vidéos. Leurs légendes, commentaires et annotations sont inclus.',
    missingFiles: 'Ces fichiers n’étaient plus disponibles pendant le téléchargement :',
    subjects: {
      profile: 'Profil, famille, droit à l’image et partages',
      sessions: 'Séances, présences et motifs d’absence',
      attachments: 'Fichiers joints aux séances',
      announcements: 'Annonces',
      rankings: 'Classements',
      results: 'Palmarès',
      remarks: 'Remarques',
      objectives: 'Objectifs',
      reviews: 'Bilans trimestriels',
      tournaments: 'Programme de tournois',
      call_ups: 'Convocations',
      physical_programmes: 'Programmes physiques',
      training_logs: 'Fiche de suivi',
      media: 'Photos, vidéos et notes vocales, avec commentaires et annotations',
      groups: 'Groupes de partage',
      messages: 'Messages, conversation par conversation',
      medical: 'Documents médicaux',
    },
  },
  mail: {
    greeting: 'Bonjour {{display_name}},',
    anonymousGreeting: 'Bonjour,',
    footer: 'Envoyé par Tamis pour {{organisation_name}}.',
    linkHint: 'Si le bouton ne fonctionne pas, ouvrez cette adresse sur votre téléphone :',
    activation: {
      subject: '{{organisation_name}} vous invite sur Tamis',
      message:
        '{{organisation_name}} a créé votre compte sur Tamis, l’application qui suit les séances et les progrès de ses joueurs. Ouvrez ce lien sur votre téléphone pour choisir votre mot de passe.',
      action: 'Activer mon compte',
      note: 'Ce lien à usage unique est valable 14 jours. Si vous ne l’attendiez pas, vous pouvez ignorer ce message.',
    },
    password_reset: {
      subject: 'Réinitialisez votre mot de passe Tamis',
      message:
        'Ouvrez ce lien sur votre téléphone pour choisir le nouveau mot de passe de votre compte {{organisation_name}}.',
      action: 'Choisir un mot de passe',
      note: 'Ce lien à usage unique est valable une heure. Si vous ne l’avez pas demandé, ignorez ce message : votre mot de passe reste le même.',
    },
    email_changed: {
      subject: 'Votre adresse de connexion à Tamis a changé',
      message:
        '{{organisation_name}} a remplacé l’adresse de votre compte par {{email}}. Connectez-vous avec cette adresse et votre mot de passe habituel.',
      note: 'Si cette adresse n’est pas la vôtre, ne la confirmez pas dans l’application et contactez {{organisation_name}}. Personne ne peut réinitialiser votre mot de passe tant que vous ne l’avez pas confirmée.',
    },
    unconfirmed_email_changed: {
      subject: 'Votre adresse de connexion à Tamis a changé',
      message:
        '{{organisation_name}} a remplacé cette adresse, qui n’avait pas été confirmée, par une autre.',
      note: 'Si vous utilisez Tamis, contactez {{organisation_name}} pour connaître votre nouvelle adresse de connexion. Sinon, vous pouvez ignorer ce message.',
    },
    notification: {
      note: 'Vous recevez cet e-mail parce que Tamis ne peut pas envoyer de notifications sur votre téléphone. Vous pouvez les activer dans l’application.',
      invitedNote:
        'Vous recevez cet e-mail parce que votre compte Tamis n’est pas encore activé. Pour l’activer, utilisez le lien de votre invitation, ou demandez-en un nouveau au club.',
    },
  },
  reviewPdf: {
    title: 'Bilan trimestriel',
    page: 'Page {{pageNumber}} sur {{pageCount}}',
    percentage: '{{rate}} %',
    noFigure: 'Aucune donnée',
    objectives: {
      title: 'Objectifs',
      value: '{{count}} sur {{total}}',
      note_one: 'atteint',
      note_other: 'atteints',
      achieved: 'Atteint',
      unfinished: 'À poursuivre',
      empty: 'Aucun objectif n’a été fixé pour ce trimestre.',
    },
    attendance: {
      title: 'Assiduité',
      note_one: '{{count}} séance sur {{total}}',
      note_other: '{{count}} séances sur {{total}}',
      present_one: '{{count}} à l’heure',
      present_other: '{{count}} à l’heure',
      late_one: '{{count}} retard',
      late_other: '{{count}} retards',
      absent_one: '{{count}} absence',
      absent_other: '{{count}} absences',
      excused_one: '{{count}} absence excusée',
      excused_other: '{{count}} absences excusées',
      empty: 'Aucun appel n’a été enregistré ce trimestre.',
    },
    ranking: {
      title: 'Classement',
      up: '+{{count}} ce trimestre',
      down: '−{{count}} ce trimestre',
      steady: 'Stable ce trimestre',
      empty: 'Aucun classement n’a encore été enregistré.',
    },
    results: {
      title: 'Palmarès',
      winRate: 'Réussite',
      note_one: '{{count}} victoire sur {{total}}',
      note_other: '{{count}} victoires sur {{total}}',
      unnamedEvent: 'Match',
      opponent: 'contre {{ranking}}',
      win: 'V',
      loss: 'D',
      empty: 'Aucun match n’a été enregistré ce trimestre.',
    },
  },
  linkPage: {
    openApp: 'Ouvrir Tamis',
    installHint:
      'Rien ne se passe ? Installez Tamis sur votre téléphone, puis rouvrez ce lien depuis celui-ci.',
    activation: {
      valid: {
        title: 'Activez votre compte',
        message: 'Continuez dans l’application pour choisir votre mot de passe.',
      },
      invalid: {
        title: 'Ce lien ne fonctionne plus',
        message:
          'Il a expiré, a été remplacé ou a déjà servi. Si vous n’avez pas encore choisi de mot de passe, demandez un nouveau lien à votre club, comité ou ligue.',
      },
    },
    password_reset: {
      valid: {
        title: 'Réinitialisez votre mot de passe',
        message: 'Continuez dans l’application pour choisir un nouveau mot de passe.',
      },
      invalid: {
        title: 'Ce lien ne fonctionne plus',
        message:
          'Il est valable une heure et ne sert qu’une fois. Dans l’application, touchez « Mot de passe oublié ? » pour en recevoir un nouveau.',
      },
    },
  },
};
