// A level is a number from 1 to 6 within a syllabus: hskV3, hskV2 or cefr.
export const LEVELS = [1, 2, 3, 4, 5, 6];
export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];

export const parseCefrLevel = label => CEFR_LEVELS.indexOf(label) + 1;

export const formatLevel = (lang, level) =>
  lang === 'zh' ? `HSK ${level}` : CEFR_LEVELS[level - 1];

export const getSyllabus = (lang, settings) =>
  lang === 'zh' ? settings.hskSyllabus : 'cefr';

export const getSelectedLevel = (lang, settings) =>
  lang === 'zh' ? settings.zhLevel : parseCefrLevel(settings.enLevel);

/** Returns the settings change that selects `level`. */
export const createLevelSetting = (lang, level) =>
  lang === 'zh' ? {zhLevel: level} : {enLevel: CEFR_LEVELS[level - 1]};

/** Returns the level of an entry or study item in the selected syllabus, or null outside it. */
export const getEntryLevel = (entry, settings) =>
  entry.levels[getSyllabus(entry.lang, settings)] ?? null;
