import { ONE_OFF_CLASS_ID } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatSeriesSlot } from '../series/formatters';

// `classFigures` is an entry of the overview's `classes`.

export function formatClassTitle(classFigures) {
  return classFigures.id === ONE_OFF_CLASS_ID ? i18n.t('overview:classes.oneOff') : classFigures.title;
}

export function formatClassSlot(classFigures) {
  return classFigures.id === ONE_OFF_CLASS_ID
    ? i18n.t('overview:classes.oneOffSlot')
    : formatSeriesSlot(classFigures);
}
