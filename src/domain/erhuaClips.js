// The syllables that take erhua in HSK vocabulary and in common speech. na2 and
// dian2 result from third-tone sandhi.
const ERHUA_SYLLABLES = `
  ban4 bei4 ben3 bian1 ci2 dian2 dian3 fa3 fen4 ge1 ge4 guan3 gun4 hai2 hua1
  hua4 hui3 hui4 huo2 huo3 jin4 kong4 kou3 kou4 kuai4 men2 men4 men5 mian4 na2
  na3 na4 niao3 pian4 qiu2 quan1 shi4 shui3 te4 tian1 tiao2 tou1 tou2 wan2 wei4
  xia4 xian4 yan3 yang4 yi4 zhe4
`;

/** Maps a numbered syllable to the clip of its erhua form: 'na3' to 'nar3'. */
export const ERHUA_CLIP_NAMES = new Map(
  ERHUA_SYLLABLES.trim()
    .split(/\s+/)
    .map(syllable => [syllable, syllable.replace(/\d/, 'r$&')]),
);
