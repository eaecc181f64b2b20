import {buildEntries} from './buildEntries';

test('rows with one id become one entry at their lowest level, each sense with its own IPA', () => {
  const row = {id: 'en00001', lang: 'en', headword: 'wind'};
  const entries = buildEntries([
    {...row, level: 'A1', ipa: 'wɪnd', meaning_mn: 'салхи'},
    {...row, level: 'B2', ipa: 'waɪnd', meaning_mn: 'ороох'},
  ]);
  expect(entries).toMatchObject([
    {
      levels: {cefr: 1},
      meaningMn: 'салхи; ороох',
      senses: [{ipa: 'wɪnd'}, {ipa: 'waɪnd'}],
    },
  ]);
});

test('a character has several readings when another word reads it differently', () => {
  const entries = buildEntries([
    {id: 'zh00001', lang: 'zh', headword: '行', pinyin: 'xíng'},
    {id: 'zh00002', lang: 'zh', headword: '银行', pinyin: 'yín háng'},
  ]);
  expect(entries.map(entry => entry.hasSeveralReadings)).toEqual([true, false]);
});
