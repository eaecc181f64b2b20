import Papa from 'papaparse';
import {MAX_EXAMPLE_COUNT, normalizeReading} from './words';

// Excel needs it to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Also matches an already escaped cell, so that import can always remove one apostrophe.
const FORMULA_PATTERN = /^'*[=+\-@]/;

const listExampleCells = getCellPair =>
  Array.from({length: MAX_EXAMPLE_COUNT}, (_, index) =>
    getCellPair(index),
  ).flat();

const HEADER_CELLS = [
  'Үг',
  'Галиг',
  'Утга',
  ...listExampleCells(index => [
    `Жишээ ${index + 1}`,
    `Жишээний орчуулга ${index + 1}`,
  ]),
];

/** Formats study items as CSV that `parseWordList` reads back. */
export const formatWordList = items => {
  const rows = items.map(({lang, headword, reading, meaningMn, examples}) => [
    headword,
    normalizeReading(reading ?? '', lang),
    meaningMn,
    ...listExampleCells(index => [examples[index]?.text, examples[index]?.mn]),
  ]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([HEADER_CELLS, ...rows], {escapeFormulae: FORMULA_PATTERN})
  );
};

export const getExportFileName = groupName =>
  `${groupName.match(/[\p{L}\p{N}]+/gu)?.join('-') ?? 'toti'}.csv`;
