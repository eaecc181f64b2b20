import {listClipNames} from './toneSandhi';

const getClipSequence = (headword, reading) =>
  listClipNames({headword, syllables: reading.split(' ')}).join(' ');

describe('listClipNames', () => {
  it.each([
    ['只', 'zhī', 'zhi1'],
    ['旅游', 'lǚ yóu', 'lv3 you2'],
    ['姐姐', 'jiě jie', 'jie3 jie5'],
    ['医院', 'yī yuàn', 'yi1 yuan4'],
    ['部队', 'bù duì', 'bu4 dui4'],
  ])('keeps the tones of %s', (headword, reading, expected) => {
    expect(getClipSequence(headword, reading)).toBe(expected);
  });

  it.each([
    ['你好', 'nǐ hǎo', 'ni2 hao3'],
    ['展览馆', 'zhǎn lǎn guǎn', 'zhan2 lan2 guan3'],
    ['哪里', 'nǎ li', 'na2 li5'],
    ['哪儿有', 'nǎ r yǒu', 'nar2 you3'],
  ])('applies third-tone sandhi to %s', (headword, reading, expected) => {
    expect(getClipSequence(headword, reading)).toBe(expected);
  });

  it.each([
    ['一样', 'yī yàng', 'yi2 yang4'],
    ['一起', 'yī qǐ', 'yi4 qi3'],
    ['一个', 'yī ge', 'yi2 ge5'],
    ['进一步', 'jìn yī bù', 'jin4 yi2 bu4'],
    ['看一看', 'kàn yī kàn', 'kan4 yi5 kan4'],
    ['一步一步', 'yī bù yī bù', 'yi2 bu4 yi2 bu4'],
  ])('changes the tone of 一 in %s', (headword, reading, expected) => {
    expect(getClipSequence(headword, reading)).toBe(expected);
  });

  it.each([
    ['一', 'yī', 'yi1'],
    ['万一', 'wàn yī', 'wan4 yi1'],
    ['第一次', 'dì yī cì', 'di4 yi1 ci4'],
    ['一月', 'yī yuè', 'yi1 yue4'],
    ['十一个', 'shí yī gè', 'shi2 yi1 ge4'],
    ['一一', 'yī yī', 'yi1 yi1'],
  ])('keeps tone 1 for 一 in %s', (headword, reading, expected) => {
    expect(getClipSequence(headword, reading)).toBe(expected);
  });

  it.each([
    ['不要', 'bù yào', 'bu2 yao4'],
    ['不同', 'bù tóng', 'bu4 tong2'],
    ['说不定', 'shuō bu dìng', 'shuo1 bu5 ding4'],
    ['不一般', 'bù yī bān', 'bu4 yi4 ban1'],
  ])('selects the tone of 不 in %s', (headword, reading, expected) => {
    expect(getClipSequence(headword, reading)).toBe(expected);
  });

  it.each([
    ['这儿', 'zhè r', 'zher4'],
    ['有点儿', 'yǒu diǎn r', 'you2 dianr3'],
  ])('plays erhua as one clip in %s', (headword, reading, expected) => {
    expect(getClipSequence(headword, reading)).toBe(expected);
  });

  it('appends er5 when there is no erhua clip for 猫儿', () => {
    expect(getClipSequence('猫儿', 'māo r')).toBe('mao1 er5');
  });

  it('plays the nasal clip for 嗯', () => {
    expect(getClipSequence('嗯', 'ǹ')).toBe('ng4');
  });

  it('keeps sandhi that the reading already marks in 一样', () => {
    expect(getClipSequence('一样', 'yí yàng')).toBe('yi2 yang4');
  });

  it('applies no sandhi across punctuation in 好，走', () => {
    expect(getClipSequence('好，走', 'hǎo zǒu')).toBe('hao3 zou3');
  });

  it('uses the reading alone when it does not align with 好点', () => {
    expect(getClipSequence('好点', 'hǎo diǎn r')).toBe('hao2 dianr3');
  });
});
