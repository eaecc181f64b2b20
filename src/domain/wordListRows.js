// Splits the text of a word list into rows of cells.
import Papa from 'papaparse';

export const DELIMITERS = {tab: '\t', semicolon: ';', comma: ',', pipe: '|'};

const ANKI_DELIMITERS = {...DELIMITERS, colon: ':', space: ' '};
// Anki headers, Pleco categories and Excel's delimiter hint. "#," starts a header row.
const DIRECTIVE_PATTERN = /^\s*(#(?![\t;,|])|\/\/|sep=.$)/;
const HTML_ENTITIES = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  nbsp: ' ',
  quot: '"',
};
const MAX_LINES_PER_ROW = 8;

/** Reads the headers that Anki and Excel write above a list. */
export const readDirectives = text => {
  const [, separator] = /^(?:#separator:|sep=)(.+)$/im.exec(text) ?? [];
  const metadataColumns = text.matchAll(
    /^#(?:guid|notetype|deck|tags) column:(\d+)/gm,
  );
  return {
    delimiter: ANKI_DELIMITERS[separator?.trim().toLowerCase()] ?? separator,
    isHtml: /^#html:true/im.test(text),
    ignoredIndexes: Array.from(metadataColumns, match => Number(match[1]) - 1),
  };
};

const removeMarkup = html =>
  html
    .replace(/<\/?(?:br|div|li|p)\b[^<>]*>/gi, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(#\d{1,6}|#x[\da-f]{1,5}|[a-z]{2,4});/gi, (entity, name) =>
      name.startsWith('#')
        ? String.fromCodePoint(Number(`0${name.slice(1)}`))
        : (HTML_ENTITIES[name] ?? entity),
    );

const cleanCell = (cell, isHtml) =>
  (isHtml ? removeMarkup(cell) : cell)
    .replace(/\[sound:[^[\]]*\]/g, '')
    .trim()
    // The apostrophe that keeps a spreadsheet from reading the cell as a formula.
    .replace(/^'(?='*[=+\-@])/, '');

/** Parses the fewest lines that make a row, so that an unclosed quote invalidates only its own line. */
const parseRow = (lines, startIndex, delimiter) => {
  for (let lineCount = 1; lineCount <= MAX_LINES_PER_ROW; lineCount += 1) {
    const text = lines
      .slice(startIndex, startIndex + lineCount)
      .join('\n')
      .replace(/(^|[,;]) +"(?!")/g, '$1"');
    const {data, errors} = Papa.parse(text.trimEnd(), {
      delimiter,
      newline: '\n',
    });
    if (errors.length === 0) {
      return {cells: data[0], lineCount};
    }
  }
  return {cells: null, lineCount: 1};
};

/** Lists up to `maxRowCount` non-empty rows. `cells` is null in a row with an unclosed quote. */
export const readRows = (
  lines,
  {delimiter, isHtml, ignoredIndexes},
  maxRowCount,
) => {
  const rows = [];
  let lineIndex = 0;
  while (lineIndex < lines.length && rows.length < maxRowCount) {
    const text = lines[lineIndex];
    if (/^[\s;,|"]*$/.test(text) || DIRECTIVE_PATTERN.test(text)) {
      lineIndex += 1;
      continue;
    }
    const {cells, lineCount} = parseRow(lines, lineIndex, delimiter);
    // Older Anki versions write markup without the #html header.
    const hasMarkup = isHtml || /<\/\w+>|<br>|&nbsp;/.test(cells?.[0] ?? '');
    rows.push({
      lineNumber: lineIndex + 1,
      text: text.trim(),
      cells:
        cells &&
        cells.map((cell, index) =>
          ignoredIndexes.includes(index) ? '' : cleanCell(cell, hasMarkup),
        ),
    });
    lineIndex += lineCount;
  }
  return rows;
};
