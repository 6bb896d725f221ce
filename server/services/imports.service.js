import { randomUUID } from 'node:crypto';
import { MAX_NAME_LENGTH } from '@tamis/domain';
import { getTranslator } from '../i18n/index.js';
import { planImport } from '../imports/plan/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as auditRepo from '../repos/audit.repo.js';
import * as importsRepo from '../repos/imports.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import * as seriesRepo from '../repos/sessionSeries.repo.js';
import { writeCsv } from '../spreadsheets/writeCsv.js';
import { HttpError } from '../utils/errors.js';
import { toCalendarDate } from '../utils/timeZones.js';
import { publishEvent } from './events.service.js';
import { addFamilyLinks } from './familyLinks.service.js';
import { loadImportRecords } from './importRecords.service.js';

/** Returns the optional fields that a row writes: all of a new player's, or a stored player's changes. */
function getWrittenFields({ status, changes, emergency_name, emergency_phone, ranking }) {
  if (status === 'new') {
    return { emergency_name, emergency_phone, ranking };
  }
  return Object.fromEntries(changes.map(({ field, value }) => [field, value]));
}

async function savePlayers(context, rows, todayDate) {
  const players = rows.map((row) => {
    const { player_id, status, first_name, last_name, birth_date } = row;
    return {
      id: player_id,
      isNew: status === 'new',
      first_name,
      last_name,
      birth_date,
      ...getWrittenFields(row),
    };
  });
  const newPlayers = players.filter((player) => player.isNew);
  const contacts = players.filter(
    (player) => !player.isNew && (player.emergency_name || player.emergency_phone),
  );
  const rankingEntries = players.flatMap(({ id, ranking }) => (ranking ? { player_id: id, ranking } : []));

  await importsRepo.insertPlayers(context, newPlayers);
  await importsRepo.updateEmergencyContacts(context, contacts);
  await importsRepo.saveRankingEntries(context, rankingEntries, todayDate);
}

async function saveGuardians(context, rows, locale) {
  const newAccountsByEmail = new Map();
  const links = [];
  for (const { player_id, first_name, guardians } of rows) {
    for (const { account_id, email, display_name } of guardians.filter(({ is_new_link }) => is_new_link)) {
      if (!account_id && !newAccountsByEmail.has(email)) {
        newAccountsByEmail.set(email, { id: randomUUID(), email, display_name });
      }
      const guardian = { id: account_id ?? newAccountsByEmail.get(email).id, display_name };
      links.push({ guardian, player: { id: player_id, first_name } });
    }
  }
  const newAccounts = [...newAccountsByEmail.values()];
  const auditSubjects = newAccounts.map(({ id }) => ({ account_id: id }));

  await importsRepo.insertFamilyAccounts(context, newAccounts, locale);
  await auditRepo.insertAuditEntries(context, 'account_created', auditSubjects);
  await addFamilyLinks(context, links);
}

async function saveRows(context, rowResults, { todayDate, locale }) {
  const rows = rowResults
    .filter((row) => row.status !== 'unchanged')
    .map((row) => ({ ...row, player_id: row.player_id ?? randomUUID() }));
  const enrolments = rows.flatMap(({ player_id, classes }) =>
    classes.filter(({ is_new }) => is_new).map(({ series_id }) => ({ series_id, player_id })),
  );
  await savePlayers(context, rows, todayDate);
  await saveGuardians(context, rows, locale);
  await seriesRepo.insertEnrolments(context, enrolments);
}

function listAffectedAccountIds(accounts, rowResults) {
  const changedIds = new Set(
    rowResults.filter((row) => row.status === 'changed').map((row) => row.player_id),
  );
  return accounts
    .filter(({ status }) => status === 'active')
    .filter(({ role, players }) => role !== 'family' || players.some(({ id }) => changedIds.has(id)))
    .map(({ id }) => id);
}

/** Returns the preview of `playerFile`, after saving its valid rows unless `dry_run` is set. */
export async function importPlayers(context, playerFile, { dry_run, checksum, class_choices }) {
  if (!dry_run) {
    // Also makes a simultaneous import wait, and then find the players of this one.
    await sessionsRepo.lockSchedule(context);
    await importsRepo.lockAccounts(context);
  }
  await importsRepo.discardPlans(context);
  const { locale, organisation } = await accountsRepo.getAccount(context, context.account.id);
  const todayDate = toCalendarDate(context.now, organisation.time_zone);
  const t = getTranslator(locale);
  const records = await loadImportRecords(context, todayDate);
  const preview = planImport(playerFile, records, {
    classChoices: class_choices ?? [],
    formatFamilyName: (last_name) =>
      t('import.familyName', { replace: { last_name } }).slice(0, MAX_NAME_LENGTH),
  });
  if (dry_run) {
    return preview;
  }

  if (checksum && checksum !== preview.checksum) {
    throw new HttpError(409, 'IMPORT_OUTDATED', `The row_results no longer have the checksum ${checksum}`);
  }
  await saveRows(context, preview.row_results, { todayDate, locale });
  publishEvent(context, listAffectedAccountIds(records.accounts, preview.row_results), 'import.saved');
  return preview;
}

/** Returns an example file, in the caller's language. */
export async function createTemplate(context) {
  const { locale } = await accountsRepo.getAccount(context, context.account.id);
  const { fileName, rows } = getTranslator(locale)('import.template', { returnObjects: true });
  return {
    file_name: fileName,
    mime: 'text/csv',
    content: writeCsv(
      rows.map((row) => row.split(';')),
      locale,
    ),
  };
}
