import { expect, it } from 'vitest';
import { toPlayerKey } from '../matching.js';

const PLAYER = { first_name: 'Jean-Noé', last_name: 'N’Diaye Lebœuf', birth_date: '2015-04-12' };

it.each([
  ['case and accents', { first_name: 'JEAN-NOE' }],
  ['full-width letters', { first_name: 'Ｊｅａｎ-Noé' }],
  ['a space for a hyphen', { first_name: 'Jean Noé' }],
  ['apostrophes and ligatures', { last_name: "N'Diaye-Leboeuf" }],
  ['swapped names', { first_name: PLAYER.last_name, last_name: PLAYER.first_name }],
])('matches a player despite %s', (_description, fields) => {
  expect(toPlayerKey({ ...PLAYER, ...fields })).toBe('jeannoe ndiayeleboeuf 2015-04-12');
});

it.each([
  ['a twin', { first_name: 'Jean' }],
  ['a namesake', { birth_date: '2013-04-12' }],
])('does not match %s', (_description, fields) => {
  expect(toPlayerKey({ ...PLAYER, ...fields })).not.toBe(toPlayerKey(PLAYER));
});
