import {findHeadwordRanges} from '../../src/domain/headwordRanges';
import {groupRows} from './buildEntries';
import {splitList} from './readContent';
import {validateRow} from './validateRow';

const MAX_TEMPLATE_SHARE = 0.005;

const getWordKey = row => [row.headword, row.pinyin].filter(Boolean).join(' ');
const normalizeSentence = text =>
  text.toLowerCase().replace(/[^\p{L}\p{N}_]/gu, '');

/** Returns the example with its headword replaced by "_". */
const getTemplate = row => {
  const ranges = findHeadwordRanges(row.example, {
    ...row,
    variantForms: splitList(row.variant_forms),
  });
  return normalizeSentence(
    ranges.reduceRight(
      (text, [start, end]) => `${text.slice(0, start)}_${text.slice(end)}`,
      row.example,
    ),
  );
};

/** Pairs each row with the first row that has the same key, except that first row itself. */
const listRepeats = (rows, getKey) =>
  [...groupRows(rows, getKey).values()].flatMap(([firstRow, ...laterRows]) =>
    laterRows.map(row => [row, firstRow]),
  );

function* validateUniqueness(rows) {
  for (const [row, firstRow] of listRepeats(rows, ({id}) => id)) {
    if (getWordKey(row) !== getWordKey(firstRow)) {
      yield `${row.location}: id ${row.id} belongs to another word at ${firstRow.location}`;
    }
  }
  for (const [row, firstRow] of listRepeats(rows, getWordKey)) {
    if (row.id !== firstRow.id) {
      yield `${row.location}: "${getWordKey(row)}" has id ${firstRow.id} at ${firstRow.location}`;
    }
  }
  const getSenseKey = row =>
    [row.id, row.part_of_speech, row.meaning_mn].join();
  for (const [row, firstRow] of listRepeats(rows, getSenseKey)) {
    yield `${row.location}: sense repeats ${firstRow.location}`;
  }
  for (const [row, firstRow] of listRepeats(rows, ({example}) =>
    normalizeSentence(example),
  )) {
    yield `${row.location}: example repeats ${firstRow.location}`;
  }
}

function* validateTemplates(rows) {
  const maxRowCount = Math.max(1, Math.floor(rows.length * MAX_TEMPLATE_SHARE));
  for (const [template, templateRows] of groupRows(rows, getTemplate)) {
    if (templateRows.length > maxRowCount) {
      yield `${templateRows[0].location}: template "${template}" serves ${templateRows.length} rows; the limit is ${maxRowCount}`;
    }
  }
}

/** Lists the errors in all the rows of one language, each as "file:line: message". */
export const validateContent = rows => [
  ...rows.flatMap(row =>
    [...validateRow(row)].map(message => `${row.location}: ${message}`),
  ),
  ...validateUniqueness(rows),
  ...validateTemplates(rows),
];
