export const MAX_POST_LENGTH = 500;

/** Trims `text` and removes the characters that the server cannot store. Line breaks stay. */
export const normalizePostText = text =>
  text.replace(/[\0\p{Cs}]/gu, '').trim();

/** Counts code points, as the server does. */
export const getPostLength = text => [...normalizePostText(text)].length;
