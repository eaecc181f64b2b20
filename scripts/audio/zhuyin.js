const parsePairs = text =>
  Object.fromEntries(
    text
      .trim()
      .split(/\s+/)
      .map(pair => pair.split(':')),
  );

const INITIALS = parsePairs(`
  b:ㄅ p:ㄆ m:ㄇ f:ㄈ d:ㄉ t:ㄊ n:ㄋ l:ㄌ g:ㄍ k:ㄎ h:ㄏ
  j:ㄐ q:ㄑ x:ㄒ zh:ㄓ ch:ㄔ sh:ㄕ r:ㄖ z:ㄗ c:ㄘ s:ㄙ
`);

const FINALS = parsePairs(`
  a:ㄚ o:ㄛ e:ㄜ ai:ㄞ ei:ㄟ ao:ㄠ ou:ㄡ an:ㄢ en:ㄣ ang:ㄤ eng:ㄥ er:ㄦ
  i:ㄧ ia:ㄧㄚ io:ㄧㄛ ie:ㄧㄝ iao:ㄧㄠ iu:ㄧㄡ iou:ㄧㄡ ian:ㄧㄢ in:ㄧㄣ
  iang:ㄧㄤ ing:ㄧㄥ u:ㄨ ua:ㄨㄚ uo:ㄨㄛ uai:ㄨㄞ ui:ㄨㄟ uei:ㄨㄟ uan:ㄨㄢ
  un:ㄨㄣ uen:ㄨㄣ uang:ㄨㄤ ong:ㄨㄥ ueng:ㄨㄥ
  v:ㄩ ve:ㄩㄝ van:ㄩㄢ vn:ㄩㄣ iong:ㄩㄥ
`);

/** Converts toneless pinyin, with v for ü, to zhuyin. */
export const toZhuyin = syllable => {
  const [, initial, final] = syllable
    .replace(/^yu/, 'v')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([jqx])u/, '$1v')
    .replace(/^([zcs]h?|r)i$/, '$1')
    .match(/^([^aeiouv]*)(.*)$/);
  return (INITIALS[initial] ?? '') + (FINALS[final] ?? '');
};
