import {getLocalDate} from '../../domain/dates';

/** Formats an ISO 8601 time as its local date, YYYY.MM.DD. */
export const formatDate = isoTime =>
  getLocalDate(Date.parse(isoTime)).replaceAll('-', '.');
