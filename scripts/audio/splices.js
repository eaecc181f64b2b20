// Syllables that gcin-voice lacks. splice.praat defines the parameters.
const MISSING_SYLLABLE_SPLICES = {
  chua: {head: 'chuan', headEnd: 0.3, tail: 'hua', tailStart: 0.35},
  chuai: {head: 'chuan', headEnd: 0.3, tail: 'guai', tailStart: 0.3},
  den: {head: 'deng', headEnd: 0.2, tail: 'en', tailStart: 0.25},
  ei: {head: 'hei', headEnd: 0, tail: 'hei', tailStart: 0.1},
  kei: {head: 'ke', headEnd: 0.08, tail: 'hei', tailStart: 0.15},
  lia: {head: 'liang', headEnd: 0.35, tail: 'ya', tailStart: 0.35},
  lo: {head: 'lou', headEnd: 0.35, tail: 'o', tailStart: 0.3},
  nen: {head: 'neng', headEnd: 0.3, tail: 'gen', tailStart: 0.2},
  ng: {head: 'eng', headEnd: 0, tail: 'eng', tailStart: 0.6},
  nou: {head: 'neng', headEnd: 0.25, tail: 'ou', tailStart: 0.15},
  zhei: {head: 'zhen', headEnd: 0.2, tail: 'hei', tailStart: 0.2},
};

// Fallbacks for syllables whose only recordings are too creaky to re-pitch.
const CREAKY_SYLLABLE_SPLICES = {
  ce: {head: 'ceng', headEnd: 0.2, tail: 'e', tailStart: 0.3},
  cou: {head: 'ceng', headEnd: 0.1, tail: 'ou', tailStart: 0.2},
  cuan: {head: 'cu', headEnd: 0.15, tail: 'wan', tailStart: 0.2},
  dei: {head: 'deng', headEnd: 0.1, tail: 'hei', tailStart: 0.15},
  gei: {head: 'gen', headEnd: 0.1, tail: 'hei', tailStart: 0.15},
  jiong: {head: 'ju', headEnd: 0.15, tail: 'yong', tailStart: 0.25},
  ken: {head: 'keng', headEnd: 0.2, tail: 'en', tailStart: 0.25},
  kuo: {head: 'ku', headEnd: 0.15, tail: 'wo', tailStart: 0.25},
  lve: {head: 'lv', headEnd: 0.35, tail: 'yue', tailStart: 0.25},
  me: {head: 'meng', headEnd: 0.3, tail: 'e', tailStart: 0.3},
  ning: {head: 'ni', headEnd: 0.4, tail: 'ying', tailStart: 0.25},
  nuan: {head: 'nu', headEnd: 0.4, tail: 'wan', tailStart: 0.2},
  nuo: {head: 'nu', headEnd: 0.4, tail: 'wo', tailStart: 0.25},
  nv: {head: 'ni', headEnd: 0.25, tail: 'yu', tailStart: 0.3},
  nve: {head: 'ni', headEnd: 0.25, tail: 'yue', tailStart: 0.15},
  pie: {head: 'pi', headEnd: 0.25, tail: 'ye', tailStart: 0.3},
  pou: {head: 'peng', headEnd: 0.1, tail: 'ou', tailStart: 0.2},
  qun: {head: 'qu', headEnd: 0.2, tail: 'yun', tailStart: 0.2},
  re: {head: 'reng', headEnd: 0.35, tail: 'e', tailStart: 0.3},
  ruan: {head: 'ru', headEnd: 0.4, tail: 'wan', tailStart: 0.2},
  rui: {head: 'ru', headEnd: 0.4, tail: 'wei', tailStart: 0.2},
  run: {head: 'ru', headEnd: 0.4, tail: 'wen', tailStart: 0.2},
  se: {head: 'seng', headEnd: 0.2, tail: 'e', tailStart: 0.3},
  shun: {head: 'shu', headEnd: 0.2, tail: 'wen', tailStart: 0.25},
  te: {head: 'teng', headEnd: 0.2, tail: 'e', tailStart: 0.3},
  zen: {head: 'zeng', headEnd: 0.2, tail: 'en', tailStart: 0.25},
  zhuai: {head: 'zhua', headEnd: 0.3, tail: 'guai', tailStart: 0.3},
  zui: {head: 'zu', headEnd: 0.2, tail: 'wei', tailStart: 0.25},
};

// Erhua replaces a final -i, -n or -ng and follows any other ending.
const createErhuaSplice = syllable => ({
  head: syllable,
  headEnd: /([aeu]i|n|ng)$/.test(syllable) ? 0.42 : 0.6,
  tail: 'er',
  tailStart: 0.45,
});

export const findSplice = ({syllable, hasErhua}) =>
  hasErhua
    ? createErhuaSplice(syllable)
    : (MISSING_SYLLABLE_SPLICES[syllable] ?? CREAKY_SYLLABLE_SPLICES[syllable]);
