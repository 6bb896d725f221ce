import { LOCALES, MAX_ROSTER_SIZE, toMatchKey, WEEKDAY_INDEXES } from '@tamis/domain';
import { Info } from 'luxon';
import { groupBy, removeDuplicates } from '../../utils/collections.js';
import { addIssues, isValidRow, mapValidRows } from './rows.js';

const SEPARATOR_PATTERN = /[,;|\n]| [+/] /;

// These also occur inside one title, as in "U10/U12" and "Sport et santé".
const WEAK_SEPARATOR_PATTERN = /[+/&]| (?:et|and|-) /i;

const WEEKDAY_NAMES = LOCALES.map((locale) => Info.weekdays('long', { locale }));

function toTitleKey(title) {
  return toMatchKey(title).replace(/[(),]/g, '');
}

// "Mini-tennis mercredi" designates one of two series titled "Mini-tennis", unless a series has that title.
function indexSeries(seriesList) {
  const aliases = seriesList.flatMap((series) =>
    WEEKDAY_NAMES.map((names) => ({
      ...series,
      title: `${series.title} ${names[WEEKDAY_INDEXES.indexOf(series.weekday_index)]}`,
    })),
  );
  const getKey = (series) => toTitleKey(series.title);
  return new Map([...groupBy(aliases, getKey), ...groupBy(seriesList, getKey)]);
}

function splitText(text, pattern) {
  return text
    .split(pattern)
    .map((part) => part.trim())
    .filter(toTitleKey);
}

/** Returns the class titles in each of `cells`. A weak separator splits only between known titles. */
function splitCells(cells, seriesByKey) {
  const isSeriesTitle = (text) => seriesByKey.has(toTitleKey(text));
  const listParts = (cell) => (isSeriesTitle(cell) ? [cell] : splitText(cell, SEPARATOR_PATTERN));
  const knownKeys = new Set([...seriesByKey.keys(), ...cells.flatMap(listParts).map(toTitleKey)]);

  function listTitles(part) {
    const titles = splitText(part, WEAK_SEPARATOR_PATTERN);
    const isList = titles.length > 1 && titles.every((title) => knownKeys.has(toTitleKey(title)));
    return isList && !isSeriesTitle(part) ? titles : [part];
  }

  return new Map(cells.map((cell) => [cell, listParts(cell).flatMap(listTitles)]));
}

function matchTitle(candidates = [], chosenIds, seriesById) {
  if (chosenIds?.every((id) => seriesById.has(id))) {
    return { status: chosenIds.length > 0 ? 'matched' : 'ignored', series_ids: chosenIds };
  }
  const series_ids = candidates.map((series) => series.id);
  if (candidates.length > 1) {
    return { status: 'ambiguous', series_ids };
  }
  return { status: candidates.length === 1 ? 'matched' : 'unknown', series_ids };
}

function listFullSeriesIds(classes, seriesById) {
  const enrolments = classes
    .filter(({ status }) => status === 'matched')
    .flatMap(({ series_ids, rows }) => series_ids.map((id) => ({ id, rows })));
  return [...groupBy(enrolments, ({ id }) => id)].flatMap(([id, group]) => {
    const addedPlayers = group.flatMap(({ rows }) => rows.map((row) => row.player?.id ?? row));
    return new Set([...seriesById.get(id).player_ids, ...addedPlayers]).size > MAX_ROSTER_SIZE ? id : [];
  });
}

function addRowClasses(row, rowClasses, seriesById) {
  const currentIds = row.player?.series_ids ?? [];
  const matchedIds = rowClasses.flatMap(({ status, series_ids }) => (status === 'matched' ? series_ids : []));
  const matchedClasses = removeDuplicates(matchedIds).map((id) => ({
    title: seriesById.get(id).title,
    series_id: id,
    is_new: !currentIds.includes(id),
  }));
  const unmatchedClasses = rowClasses
    .filter(({ status }) => !['matched', 'ignored'].includes(status))
    .map(({ title }) => ({ title, series_id: null, is_new: false }));
  // An import removes nobody from a class, so a player who changed class is now in both.
  const keptId =
    matchedClasses.some(({ is_new }) => is_new) && currentIds.find((id) => !matchedIds.includes(id));
  return addIssues(
    { ...row, classes: [...matchedClasses, ...unmatchedClasses] },
    {
      warnings: [keptId && { code: 'CLASS_KEPT', field: 'class', other_value: seriesById.get(keptId).title }],
    },
  );
}

/**
 * Returns `rows` with their `classes`, and the file's `classes` as `{ title, status, series_ids,
 * player_count }`. `choices` are the admin's `{ title, series_ids }`. Only a `matched` class gains players.
 */
export function matchClasses(rows, seriesList, choices) {
  const seriesById = new Map(seriesList.map((series) => [series.id, series]));
  const seriesByKey = indexSeries(seriesList);
  const chosenIdsByKey = new Map(choices.map(({ title, series_ids }) => [toTitleKey(title), series_ids]));
  const validRows = rows.filter(isValidRow);
  const titlesByCell = splitCells(removeDuplicates(validRows.flatMap((row) => row.classCells)), seriesByKey);
  const listRowTitles = (row) => row.classCells.flatMap((cell) => titlesByCell.get(cell));

  const mentions = validRows.flatMap((row) => listRowTitles(row).map((title) => ({ title, row })));
  const matches = [...groupBy(mentions, ({ title }) => toTitleKey(title))].map(([key, group]) => ({
    key,
    title: group[0].title,
    rows: removeDuplicates(group.map(({ row }) => row)),
    ...matchTitle(seriesByKey.get(key), chosenIdsByKey.get(key), seriesById),
  }));

  const fullSeriesIds = listFullSeriesIds(matches, seriesById);
  const classesByKey = new Map();
  for (const { key, title, status, series_ids, rows: classRows } of matches) {
    const isFull = status === 'matched' && series_ids.some((id) => fullSeriesIds.includes(id));
    classesByKey.set(key, {
      title,
      status: isFull ? 'full' : status,
      series_ids,
      player_count: classRows.length,
    });
  }
  const listRowClasses = (row) =>
    removeDuplicates(listRowTitles(row).map((title) => classesByKey.get(toTitleKey(title))));
  return {
    rows: mapValidRows(rows, (row) => addRowClasses(row, listRowClasses(row), seriesById)),
    classes: [...classesByKey.values()],
  };
}
