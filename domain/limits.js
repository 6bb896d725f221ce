// Input limits shared by the app's forms and the server's schemas.

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 80;
export const MAX_COURT_LENGTH = 40;
export const MAX_ROLE_LABEL_LENGTH = 40;
export const MAX_LOCATION_LENGTH = 120;
/** A tournament's category or level. */
export const MAX_CLASSIFICATION_LENGTH = 40;
export const MAX_CALL_UP_NOTE_LENGTH = 1000;
export const MAX_ROUND_LENGTH = 40;
export const MAX_SCORE_LENGTH = 60;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_REMARK_LENGTH = 2000;
export const MIN_BIRTH_DATE = '1920-01-01';

export const MAX_ROSTER_SIZE = 200;
export const MAX_SESSION_DURATION_HOURS = 24;
export const MAX_SERIES_DURATION_DAYS = 400;
export const MAX_SERIES_COPY_COUNT = 200;
export const MAX_SKIPPED_RANGE_COUNT = 30;
export const MAX_ATTENDANCE_UPDATE_COUNT = 500;
export const MAX_WEEK_SLOT_COUNT = 28;
export const MAX_GROUP_MEMBER_COUNT = 20;
export const MAX_TOURNAMENT_DURATION_DAYS = 366;
export const MAX_CALL_UP_SELECTION_SIZE = 1000;
export const MAX_RANKING_POINTS = 99_999;
export const MAX_PAGE_SIZE = 100;
