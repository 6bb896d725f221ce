import { randomUUID } from 'node:crypto';
import { getInvalidValues } from './fieldValues.js';
import { listCallers, listForeignParties } from './fixture.js';
import { getPartyId, listIdFields } from './foreignIds.js';
import { getValue, replaceValue } from './requests.js';

// A variant is `{ description, request, expectedStatuses, invalidField?, foreignPaths? }`: an example with one
// fault.

// A filter on a foreign id gives an empty list, and an attendance batch reports a refusal in its entry.
const FOREIGN_FIELD_STATUSES = [200, 403, 404, 409, 422];

const MALFORMED_BODIES = [
  ['truncated JSON', '{"id":', 422],
  ['an array as the body', '[]', 422],
  ['an oversized body', JSON.stringify({ id: 'x'.repeat(256 * 1024) }), 413],
];

function listCallerVariants(fixture, example) {
  if (!example.caller) {
    return [];
  }
  const callers = listCallers(fixture);
  const roles = callers.map(({ role }) => role);
  const wrongRoles = example.refusedRoles ?? roles.slice(0, roles.indexOf(example.caller.role));
  const wrongCallers = callers.filter(({ role }) => wrongRoles.includes(role));
  return [
    { description: 'no token', request: { ...example, caller: null }, expectedStatuses: [401] },
    ...wrongCallers.map((caller) => ({
      description: `role ${caller.role}`,
      request: { ...example, caller },
      expectedStatuses: example.refusedRoles ? [403, 404] : [403],
    })),
  ];
}

function createForeignIdVariant(example, replacements) {
  const isPathOnly = replacements.every(({ path }) => path[0] === 'params');
  return {
    description: `a foreign id in ${replacements.map(({ path }) => path.join('.')).join(' and ')}`,
    request: replacements.reduce((request, { path, id }) => replaceValue(request, path, id), example),
    expectedStatuses: isPathOnly ? [404] : FOREIGN_FIELD_STATUSES,
    foreignPaths: replacements.map(({ path }) => path),
  };
}

/** Replaces each id on its own, and then all those of the example, so that they agree with each other. */
function listForeignIdVariants(party, route, example) {
  const replacements = listIdFields(route)
    .map((field) => ({ path: field.path, id: getPartyId(party, route, field) }))
    .filter(({ id }) => party.privateIdentifiers.has(id));
  const exampleReplacements = replacements.filter(({ path }) => getValue(example, path));
  return [
    ...replacements.map((replacement) => createForeignIdVariant(example, [replacement])),
    ...(exampleReplacements.length > 1 ? [createForeignIdVariant(example, exampleReplacements)] : []),
  ];
}

/** Returns `example` as each role other than its caller's, because each role has policies of its own. */
export function listOtherRoleRequests(fixture, example) {
  return listCallers(fixture)
    .filter(({ role }) => example.caller && role !== example.caller.role)
    .map((caller) => ({ ...example, caller }));
}

/** Such a role may also be refused as a role, with 403. */
function listOtherRoleForeignIdVariants(fixture, route, example) {
  return listOtherRoleRequests(fixture, example)
    .flatMap((request) => listForeignIdVariants(fixture.otherClub, route, request))
    .map((variant) => ({
      ...variant,
      description: `${variant.description}, as ${variant.request.caller.role}`,
      expectedStatuses: [403, ...variant.expectedStatuses],
    }));
}

/** Returns the request of a foreign id variant, with ids that no record has. */
export function createUnknownIdRequest({ request, foreignPaths }) {
  return foreignPaths.reduce((result, path) => replaceValue(result, path, randomUUID()), request);
}

function listInvalidFieldVariants(field, example) {
  // A list that the example leaves out can be refused as a whole, before its items are read.
  const namedPath = getValue(example, field.path.slice(0, 2)) ? field.path.slice(1) : [field.path[1]];
  return Object.entries(getInvalidValues(field, example)).map(([description, value]) => ({
    description: `${description} in ${field.path.join('.')}`,
    request: replaceValue(example, field.path, value),
    expectedStatuses: [422],
    invalidField: namedPath.join('.'),
  }));
}

function listMalformedBodyVariants(example) {
  return MALFORMED_BODIES.map(([description, rawBody, status]) => ({
    description,
    request: { ...example, rawBody },
    expectedStatuses: [status],
  }));
}

export function listVariants(fixture, route, example) {
  const foreignParties = listForeignParties(fixture, example.caller);
  return [
    ...listCallerVariants(fixture, example),
    ...foreignParties.flatMap((party) => listForeignIdVariants(party, route, example)),
    ...listOtherRoleForeignIdVariants(fixture, route, example),
    ...route.fields.flatMap((field) => listInvalidFieldVariants(field, example)),
    ...(route.hasJsonBody ? listMalformedBodyVariants(example) : []),
  ];
}
