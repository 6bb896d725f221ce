export const texts = {
  tagline: 'Les progrès de chaque joueur, partagés avec ceux qui l’accompagnent.',
  defaultRoleLabel: 'Entraîneur',
  mail: {
    greeting: 'Bonjour {{display_name}},',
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
      note: 'Ce lien à usage unique est valable 1 heure. Si vous ne l’avez pas demandé, ignorez ce message : votre mot de passe reste le même.',
    },
    email_changed: {
      subject: 'Votre adresse de connexion à Tamis a changé',
      message:
        '{{organisation_name}} a remplacé l’adresse de votre compte par {{email}}. Connectez-vous avec cette adresse et votre mot de passe habituel.',
      note: 'Si cette adresse n’est pas la vôtre, ne la confirmez pas dans l’application et contactez {{organisation_name}}. Personne ne peut réinitialiser votre mot de passe tant que vous ne l’avez pas confirmée.',
    },
    notification: {
      note: 'Vous recevez cet e-mail parce que Tamis ne peut pas envoyer de notification sur votre téléphone. Vous pouvez les activer dans l’application.',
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
          'Il a expiré, a été remplacé ou a déjà servi. Si vous n’avez pas encore choisi de mot de passe, demandez un nouveau lien à votre club.',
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
          'Il est valable 1 heure et ne sert qu’une fois. Dans l’application, touchez « Mot de passe oublié ? » pour en recevoir un nouveau.',
      },
    },
  },
};
