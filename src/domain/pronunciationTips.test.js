import {selectTipName} from './pronunciationTips';

test.each([
  ['mǎ', 'ma', 50, 'tone3'],
  ['de', 'de', 100, 'tone5'],
  ['tā', 'da', 0, 'aspirated'],
  ['qī', 'ji', 0, 'aspirated'],
  ['zhī', 'chi', 0, 'unaspirated'],
  ['shì', 'si', 0, 'retroflex'],
  ['fàn', 'pan', 0, 'labiodental'],
  ['ài', 'hai', 0, 'initial'],
  ['lǜ', 'lu', 0, 'frontRoundedVowel'],
  ['qù', 'qi', 0, 'frontRoundedVowel'],
  ['máng', 'man', 0, 'velarNasal'],
  ['rén', 'reng', 0, 'alveolarNasal'],
  ['hǎo', 'hou', 0, 'final'],
])(
  '%s heard as %s with score %i gets the tip %s',
  (syllable, heardSyllable, score, expectedTip) => {
    expect(selectTipName(syllable, {score, heardSyllable})).toBe(expectedTip);
  },
);
