import {
  getTone,
  joinSyllables,
  splitSyllables,
  toMarkedSyllable,
  toNumberedSyllable,
} from './pinyin';
import {SYLLABLES} from './pinyinSyllables';

const SPELLING_PAIRS = [
  ['mā', 'ma1'],
  ['xué', 'xue2'],
  ['lǚ', 'lv3'],
  ['lüè', 'lve4'],
  ['ma', 'ma5'],
  ['gǒu', 'gou3'],
  ['liù', 'liu4'],
  ['guì', 'gui4'],
  ['xiǎo', 'xiao3'],
  ['xióng', 'xiong2'],
  ['ǹg', 'ng4'],
  ['r', 'r5'],
];

describe('getTone', () => {
  it.each([
    ['mā', 1],
    ['má', 2],
    ['LǙ', 3],
    ['ma4', 4],
    ['lü', 5],
    ['ma0', 5],
  ])('reads %s as tone %i', (syllable, expectedTone) => {
    expect(getTone(syllable)).toBe(expectedTone);
  });
});

describe('toNumberedSyllable', () => {
  it.each(SPELLING_PAIRS)('converts %s to %s', (marked, numbered) => {
    expect(toNumberedSyllable(marked)).toBe(numbered);
  });
});

describe('toMarkedSyllable', () => {
  it.each(SPELLING_PAIRS)('returns %s for %s', (marked, numbered) => {
    expect(toMarkedSyllable(numbered)).toBe(marked);
  });
});

describe('splitSyllables', () => {
  it.each([
    ['xue2xi2', 'xué xí'],
    ['xuéxí', 'xué xí'],
    [' xué  xí ', 'xué xí'],
    ['XUÉXÍ', 'xué xí'],
    ['ｘｕｅ２ｘｉ２', 'xué xí'],
    ['xuexi', 'xue xi'],
    ["kě'ài", 'kě ài'],
    ['kě’ài', 'kě ài'],
    ['keai', 'ke ai'],
    ['lu:3 you2', 'lǚ yóu'],
    ['lv3you2', 'lǚ yóu'],
    ['lǚyóu'.normalize('NFD'), 'lǚ yóu'],
    ['lue4', 'lüè'],
    ['qv4', 'qù'],
    ['nĭhăo', 'nǐ hǎo'],
    ['haǒ', 'hǎo'],
    ['nǎr', 'nǎ r'],
    ['na3r5', 'nǎ r'],
    ['nar3', 'nǎ r'],
    ['yi1dianr3', 'yī diǎn r'],
    ['zhèr', 'zhè r'],
    ['nǎ r', 'nǎ r'],
    ['nǚér', 'nǚ ér'],
    ['nv3er2', 'nǚ ér'],
    ['gèrén', 'gè rén'],
    ['xiān', 'xiān'],
    ['xīān', 'xī ān'],
    ['fǎngǎn', 'fǎn gǎn'],
    ['fang1an4', 'fāng àn'],
    ['ǹg', 'ǹg'],
    ['suīrán……dànshì……', 'suī rán dàn shì'],
  ])('splits %s into %s', (reading, expectedReading) => {
    expect(splitSyllables(reading)).toEqual(expectedReading.split(' '));
  });

  it.each([
    '',
    ' ',
    'hello',
    'ma6',
    'ma33',
    '3',
    'r',
    'mam',
    '学习',
    'өдөр',
    '%',
  ])('returns null for "%s"', reading => {
    expect(splitSyllables(reading)).toBeNull();
  });

  it('keeps every single syllable whole', () => {
    const syllables = [...SYLLABLES];
    expect(syllables.flatMap(splitSyllables)).toEqual(syllables);
  });

  it('rejects long ambiguous input without exponential backtracking', () => {
    expect(splitSyllables(`${'xian'.repeat(125)}x`)).toBeNull();
  });
});

describe('joinSyllables', () => {
  it.each([
    ['xué xí', 'xuéxí'],
    ['kě ài', "kě'ài"],
    ['ài hào', 'àihào'],
    ['nǚ ér', "nǚ'ér"],
    ['nǎ r', 'nǎr'],
  ])('joins %s into %s', (reading, expectedWord) => {
    expect(joinSyllables(reading.split(' '))).toBe(expectedWord);
  });
});
