import {SYLLABLES} from '../../src/domain/pinyinSyllables';
import {toZhuyin} from './zhuyin';

describe('toZhuyin', () => {
  it.each([
    ['ma', 'ㄇㄚ'],
    ['zhi', 'ㄓ'],
    ['you', 'ㄧㄡ'],
    ['yuan', 'ㄩㄢ'],
    ['yong', 'ㄩㄥ'],
    ['wen', 'ㄨㄣ'],
    ['jun', 'ㄐㄩㄣ'],
    ['lve', 'ㄌㄩㄝ'],
    ['er', 'ㄦ'],
  ])('converts %s to %s', (syllable, expectedZhuyin) => {
    expect(toZhuyin(syllable)).toBe(expectedZhuyin);
  });

  it('gives every syllable a distinct spelling', () => {
    const spellings = [...SYLLABLES].map(syllable =>
      toZhuyin(syllable.replace('ü', 'v')),
    );
    expect(new Set(spellings).size).toBe(SYLLABLES.size);
  });
});
