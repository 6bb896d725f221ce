import { formatDate, getTranslator } from '../i18n/index.js';

// Without it, some text viewers do not read the accents as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns the archive entry that explains the others, in the guardian's language. */
export function createReadmeEntry({ guardian, playerName, date, subjects, scope, missingPaths }) {
  const { locale, display_name } = guardian;
  const t = getTranslator(locale);
  const replace = {
    playerName,
    display_name,
    date: formatDate(date, 'd MMMM y', locale),
  };
  const subjectLines = subjects.map(
    ({ name, records }) => `- ${name}.json (${records.length}) – ${t(`export.subjects.${name}`)}`,
  );
  const paragraphs = [
    t('export.title', { replace }),
    t('export.introduction', { replace }),
    subjectLines.join('\n'),
    t('export.format'),
    t('export.medicalNote'),
    scope === 'without_videos' && t('export.withoutVideos'),
    missingPaths.length > 0 && [t('export.missingFiles'), ...missingPaths].join('\n- '),
  ];
  return {
    name: t('export.readmeName'),
    content: `${BYTE_ORDER_MARK}${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}
