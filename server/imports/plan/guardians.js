import { foldText, toMatchKey } from '@tamis/domain';
import { groupBy } from '../../utils/collections.js';
import { NAME_PARTICLES } from '../cells/names.js';
import { addIssues, isValidRow, mapValidRows } from './rows.js';

// A wrong address gives a stranger a child's record, so each new link is compared with everything else
// that the file and the database say about its address.

// A blended family has up to three last names. More indicate a placeholder, such as the club's own address.
const MAX_LAST_NAME_COUNT = 3;

const COMMON_WORDS = new Set([
  ...NAME_PARTICLES,
  ...'& and et famille family m madame mme monsieur mr mrs ms'.split(' '),
]);

function listNameWords(name) {
  return foldText(name)
    .replace(/['’]/g, '')
    .split(/[\s.,-]+/)
    .filter((word) => word !== '' && !COMMON_WORDS.has(word));
}

function areNamesRelated(first, second) {
  const secondWords = listNameWords(second);
  return (
    toMatchKey(first) === toMatchKey(second) ||
    listNameWords(first).some((word) => secondWords.includes(word))
  );
}

/** Returns the `account`, the `display_name` and one child per last name for an address of the file. */
function describeAddress(mentions, account, formatFamilyName) {
  const linkedChildren = (account?.players ?? []).map((player) => ({ player, name: account.display_name }));
  const groups = groupBy([...linkedChildren, ...mentions], ({ player }) => toMatchKey(player.last_name));
  const importedName = mentions.find(({ name }) => name)?.name;
  return {
    account,
    display_name: account?.display_name ?? importedName ?? formatFamilyName(mentions[0].player.last_name),
    children: [...groups.values()].map((group) => group.find(({ name }) => name) ?? group[0]),
  };
}

function listUnrelatedChildren(row, { children }) {
  return children.filter(({ player }) => !areNamesRelated(player.last_name, row.last_name));
}

/** Returns a name of the address's holder that has nothing in common with the row, if there is one. */
function findConflictingName(row, guardian) {
  const { account } = guardian;
  if (!guardian.name || account?.players.some((player) => areNamesRelated(player.last_name, row.last_name))) {
    return undefined;
  }
  const otherNames = account
    ? [account.display_name]
    : listUnrelatedChildren(row, guardian).map(({ name }) => name);
  return otherNames.find((name) => name && !areNamesRelated(name, `${guardian.name} ${row.last_name}`));
}

// Either address may be the mistyped one, so neither is added beside the other.
function findReplacedGuardian(row, guardian) {
  return row.player?.guardians.find(
    (account) =>
      toMatchKey(account.display_name) === toMatchKey(guardian.display_name) &&
      !row.guardians.some(({ email }) => email === account.email),
  );
}

function findLinkError(row, guardian) {
  const issue = { field: guardian.field, value: guardian.email };
  if (guardian.children.length > MAX_LAST_NAME_COUNT) {
    return { ...issue, code: 'EMAIL_OVERUSED' };
  }
  const conflictingName = findConflictingName(row, guardian);
  if (conflictingName) {
    return { ...issue, code: 'EMAIL_NAME_CONFLICT', other_value: conflictingName };
  }
  const replacedGuardian = findReplacedGuardian(row, guardian);
  return replacedGuardian && { ...issue, code: 'EMAIL_CHANGED', other_value: replacedGuardian.email };
}

function listLinkWarnings(row, guardian) {
  const { account } = guardian;
  const issue = { field: guardian.field, value: guardian.email, other_value: guardian.display_name };
  const otherChild = listUnrelatedChildren(row, guardian)[0]?.player;
  return [
    otherChild && {
      ...issue,
      code: 'OTHER_FAMILY',
      other_value: `${otherChild.first_name} ${otherChild.last_name}`,
    },
    account && account.role !== 'family' && { ...issue, code: 'STAFF_ACCOUNT' },
    account?.status === 'suspended' && { ...issue, code: 'SUSPENDED_ACCOUNT' },
  ];
}

function matchRow(row, addressesByEmail, erasures) {
  const guardians = [];
  const errors = [];
  const warnings = [];
  for (const mention of row.guardians) {
    const guardian = { ...mention, ...addressesByEmail.get(mention.email) };
    const { account, email, field, display_name } = guardian;
    if (row.player?.guardians.includes(account)) {
      guardians.push({ ...guardian, isNewLink: false });
    } else if (row.player?.unlinked_account_ids.includes(account?.id)) {
      // An admin removed this link, perhaps after a custody ruling: an old file must not restore it.
      warnings.push({ code: 'LINK_REMOVED', field, value: email, other_value: display_name });
    } else if (!account && erasures.hasEmail(email)) {
      warnings.push({ code: 'ACCOUNT_ERASED', field, value: email });
    } else {
      const error = findLinkError(row, guardian);
      guardians.push({ ...guardian, isNewLink: true });
      errors.push(error);
      warnings.push(...(error ? [] : listLinkWarnings(row, guardian)));
    }
  }
  return addIssues({ ...row, guardians }, { errors, warnings });
}

/** Adds to each guardian of `rows` its stored `account`, if any, its `display_name` and `isNewLink`. */
export function matchGuardians(rows, { accounts, erasures }, formatFamilyName) {
  const accountsByEmail = new Map(accounts.map((account) => [account.email, account]));
  const mentions = rows
    .filter(isValidRow)
    .flatMap((row) => row.guardians.map(({ email, name }) => ({ email, name, player: row })));
  const addressesByEmail = new Map();
  for (const [email, emailMentions] of groupBy(mentions, (mention) => mention.email)) {
    addressesByEmail.set(email, describeAddress(emailMentions, accountsByEmail.get(email), formatFamilyName));
  }
  return mapValidRows(rows, (row) => matchRow(row, addressesByEmail, erasures));
}
