import {CodedError} from './CodedError';
import {convertCells, convertTypedLine, parseHeader} from './wordListColumns';
import {DELIMITERS, readDirectives, readRows} from './wordListRows';
import {findInvalidField, normalizeHeadword, validateHeadword} from './words';

const MAX_ROW_COUNT = 10000;
// The rows that are searched for the delimiter and the header.
const SAMPLE_ROW_COUNT = 50;
// What remains of letters in a file that was not saved as UTF-8.
const REPLACEMENT_CHARACTER_PATTERN = /\ufffd|(^|[\t;,|"])\?{2,}/;

export class ImportError extends CodedError {
  name = 'ImportError';
}

const hasValidHeadword = ({headword, lang}) =>
  validateHeadword(headword, lang) === true;

const hasSeveralFields = word =>
  hasValidHeadword(word) && Boolean(word.meaningMn || word.reading);

/** Returns the delimiter that yields the most words, since a meaning can hold any of the others. */
const detectDelimiter = (lines, directives) => {
  const delimiters = Object.values(DELIMITERS);
  const wordCounts = delimiters.map(
    delimiter =>
      readRows(lines, {...directives, delimiter}, SAMPLE_ROW_COUNT).filter(
        ({cells}) => cells && hasSeveralFields(convertCells(cells)),
      ).length,
  );
  return delimiters[wordCounts.indexOf(Math.max(...wordCounts))];
};

const convertRow = ({cells, text}, headerFields) => {
  const word = convertCells(cells, headerFields);
  return hasValidHeadword(word) && !word.headword.includes(' - ')
    ? word
    : (convertTypedLine(text) ?? word);
};

/** Counts the leading rows without a meaning, in a list whose other rows mostly have one. */
const countTitleRows = words => {
  const meaningCount = words.filter(word => word?.meaningMn).length;
  return meaningCount > words.length / 2
    ? words.findIndex(word => !word || word.meaningMn || word.reading)
    : 0;
};

const findSkipCause = (row, word, exemptHeadwords) => {
  if (REPLACEMENT_CHARACTER_PATTERN.test(row.text)) {
    return 'encoding';
  }
  if (!word) {
    return 'quotes';
  }
  const invalidField = findInvalidField(word);
  const needsAutofill = invalidField === 'meaningMn' && !word.meaningMn;
  return needsAutofill || exemptHeadwords.has(word.headword)
    ? undefined
    : invalidField;
};

const readTable = text => {
  const content = text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const lines = content.split('\n');
  const directives = readDirectives(content);
  const delimiter = directives.delimiter ?? detectDelimiter(lines, directives);
  const rows = readRows(
    lines,
    {...directives, delimiter},
    SAMPLE_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  const headerIndex = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .findIndex(
      ({cells}) =>
        cells && (parseHeader(cells) || hasSeveralFields(convertCells(cells))),
    );
  const headerFields =
    headerIndex < 0 ? null : parseHeader(rows[headerIndex].cells);
  if (!headerFields) {
    return {rows, headerFields};
  }
  const headerText = rows[headerIndex].text;
  return {
    rows: rows.slice(headerIndex).filter(row => row.text !== headerText),
    headerFields,
  };
};

/**
 * Parses CSV, TSV, an Anki or Pleco export, or typed lines. A bare headword gets an empty
 * `meaningMn`. The headword rule does not apply to `exemptHeadwords`.
 * @returns {{words: object[], skippedRows: {lineNumber: number, text: string, cause: string}[]}}
 * @throws {ImportError} When the whole list is refused.
 */
export const parseWordList = (text, {exemptHeadwords = []} = {}) => {
  if (text.includes('\0')) {
    throw new ImportError(
      'import_not_text',
      'text holds NUL: the file is binary or UTF-16',
    );
  }
  const {rows, headerFields} = readTable(text);
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError(
      'import_too_many_rows',
      `text has more than ${MAX_ROW_COUNT} rows`,
    );
  }
  const exemptForms = new Set(exemptHeadwords.map(normalizeHeadword));
  const candidates = rows.map(
    row => row.cells && convertRow(row, headerFields),
  );
  const titleRowCount = headerFields ? 0 : countTitleRows(candidates);
  const words = [];
  const skippedRows = [];
  rows.forEach((row, index) => {
    const cause =
      index < titleRowCount
        ? 'title'
        : findSkipCause(row, candidates[index], exemptForms);
    if (cause) {
      skippedRows.push({lineNumber: row.lineNumber, text: row.text, cause});
    } else {
      words.push(candidates[index]);
    }
  });
  return {words, skippedRows};
};
