export const texts = {
  tagline: 'Every player’s progress, shared with the people behind it.',
  defaultRoleLabel: 'Coach',
  attendanceExport: {
    fileName: 'attendance',
    date: 'Date',
    start: 'Start',
    end: 'End',
    coach: 'Coach',
    class: 'Class',
    lastName: 'Last name',
    firstName: 'First name',
    club: 'Club',
    archived: 'Archived',
    status: 'Attendance',
    rate: 'Attendance (%)',
    yes: 'Yes',
    oneOff: 'One-off session',
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    statuses: {
      present: 'Present',
      late: 'Late',
      absent: 'Absent',
      excused: 'Excused',
      expected: 'Not marked',
    },
  },
  calendar: {
    names: { family: 'Tamis · My family', staff: 'Tamis · My sessions' },
    untitledSession: 'Tennis session',
    cancelled: 'Cancelled',
    revoked: {
      summary: 'Tamis: this calendar is no longer updated',
      description:
        'Its address was turned off or replaced, or the account’s password was changed. Remove this calendar, then subscribe again from your account in Tamis.',
    },
  },
  import: {
    familyName: '{{last_name}} family',
    template: {
      fileName: 'tamis-players.csv',
      rows: [
        'Last name;First name;Date of birth;Parent 1;Parent 1 e-mail;Parent 2;Parent 2 e-mail;Emergency phone;Ranking;Class',
        'Example;Léa;23/04/2015;Claire Example;claire@example.org;Thomas Example;thomas@example.org;06 39 98 12 34;NC;',
        'Example;Hugo;17/09/2018;Claire Example;claire@example.org;;;06 39 98 12 34;Orange;',
      ],
    },
  },
  export: {
    readmeName: 'README.txt',
    title: '{{playerName}}: record on Tamis',
    introduction:
      'Downloaded by {{display_name}} on {{date}}. This archive holds what that account could see about the player, from the club and from any committee or league.',
    format:
      'The .json files open in any text editor; their timestamps are in UTC. Photos, videos, voice notes and PDFs are in the folder named after their subject, and the “file” line of an item gives its path.',
    medicalNote:
      'A medical document’s file is included only if you are one of its named readers. This archive is not encrypted: keep it somewhere safe.',
    withoutVideos:
      'You chose to leave the videos out. Their captions, comments and annotations are included.',
    missingFiles: 'These files were no longer available during the download:',
    subjects: {
      profile: 'Profile, family, consent to photos and shares',
      sessions: 'Sessions, attendance and reasons for absence',
      attachments: 'Files attached to sessions',
      announcements: 'Announcements',
      rankings: 'Rankings',
      results: 'Match results',
      remarks: 'Remarks',
      objectives: 'Objectives',
      reviews: 'Quarterly reviews',
      tournaments: 'Tournament programme',
      call_ups: 'Call-ups',
      physical_programmes: 'Physical programmes',
      training_logs: 'Follow-up sheet',
      media: 'Photos, videos and voice notes, with comments and annotations',
      groups: 'Sharing groups',
      messages: 'Messages, conversation by conversation',
      medical: 'Medical documents',
    },
  },
  mail: {
    greeting: 'Hello {{display_name}},',
    anonymousGreeting: 'Hello,',
    footer: 'Sent by Tamis on behalf of {{organisation_name}}.',
    linkHint: 'If the button does not work, open this address on your phone:',
    activation: {
      subject: '{{organisation_name}} invites you to Tamis',
      message:
        '{{organisation_name}} has created your account on Tamis, the app that follows its players’ sessions and progress. Open this link on your phone to choose your password.',
      action: 'Activate my account',
      note: 'The link works once and lasts 14 days. If you were not expecting it, you can ignore this message.',
    },
    password_reset: {
      subject: 'Reset your Tamis password',
      message:
        'Open this link on your phone to choose a new password for your {{organisation_name}} account.',
      action: 'Choose a new password',
      note: 'The link works once and lasts 1 hour. If you did not ask for it, ignore this message: your password stays the same.',
    },
    email_changed: {
      subject: 'Your Tamis sign-in address has changed',
      message:
        '{{organisation_name}} changed the address of your account to {{email}}. Sign in with that address and your usual password.',
      note: 'If that address is not yours, do not confirm it in the app, and contact {{organisation_name}}. Nobody can reset your password until you confirm it.',
    },
    unconfirmed_email_changed: {
      subject: 'Your Tamis sign-in address has changed',
      message: '{{organisation_name}} replaced this address, which had not been confirmed, with another one.',
      note: 'If you use Tamis, ask {{organisation_name}} which address to sign in with. Otherwise, you can ignore this message.',
    },
    notification: {
      note: 'You are receiving this e-mail because Tamis cannot send notifications to your phone. You can turn them on in the app.',
      invitedNote:
        'You are receiving this e-mail because your Tamis account is not activated yet. To activate it, use the link in your invitation, or ask the club for a new one.',
    },
  },
  reviewPdf: {
    title: 'Quarterly review',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    percentage: '{{rate}}%',
    noFigure: 'Nothing recorded',
    objectives: {
      title: 'Objectives',
      value: '{{count}} of {{total}}',
      note_one: 'achieved',
      note_other: 'achieved',
      achieved: 'Achieved',
      unfinished: 'To continue',
      empty: 'No objectives were set for this quarter.',
    },
    attendance: {
      title: 'Attendance',
      note_one: '{{count}} session out of {{total}}',
      note_other: '{{count}} sessions out of {{total}}',
      present_one: '{{count}} on time',
      present_other: '{{count}} on time',
      late_one: '{{count}} late',
      late_other: '{{count}} late',
      absent_one: '{{count}} absent',
      absent_other: '{{count}} absent',
      excused_one: '{{count}} excused',
      excused_other: '{{count}} excused',
      empty: 'No attendance was recorded this quarter.',
    },
    ranking: {
      title: 'Ranking',
      up: 'Up {{count}} this quarter',
      down: 'Down {{count}} this quarter',
      steady: 'Steady this quarter',
      empty: 'No ranking has been recorded yet.',
    },
    results: {
      title: 'Results',
      winRate: 'Win rate',
      note_one: '{{count}} win out of {{total}}',
      note_other: '{{count}} wins out of {{total}}',
      unnamedEvent: 'Match',
      opponent: 'vs {{ranking}}',
      win: 'W',
      loss: 'L',
      empty: 'No matches were recorded this quarter.',
    },
  },
  linkPage: {
    openApp: 'Open Tamis',
    installHint: 'Nothing happens? Install Tamis on your phone, then open this link on it again.',
    activation: {
      valid: { title: 'Activate your account', message: 'Continue in the app to choose your password.' },
      invalid: {
        title: 'This link no longer works',
        message:
          'It has expired, was replaced by a newer one, or was already used. If you have not chosen a password yet, ask your club, committee or league for a new link.',
      },
    },
    password_reset: {
      valid: { title: 'Reset your password', message: 'Continue in the app to choose a new password.' },
      invalid: {
        title: 'This link no longer works',
        message: 'It lasts 1 hour and works once. In the app, tap “Forgot your password?” to get a new one.',
      },
    },
  },
};
