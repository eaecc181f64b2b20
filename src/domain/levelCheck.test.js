import {buildStudyItem, createSeededRandom} from '../../test/games';
import {KNOWLEDGE_CURVES, measureLevelCheck} from '../../test/studyTools';
import {createQuestion} from './levelCheck';

describe.each(Object.keys(KNOWLEDGE_CURVES))(
  'learners on the %s curve',
  curve => {
    test.each([0, 1])('get their level at a guess rate of %d', guessRate => {
      const {exactShare, withinOneShare} = measureLevelCheck({
        curve,
        guessRate,
      });
      expect(exactShare).toBeGreaterThanOrEqual(0.8);
      expect(withinOneShare).toBeGreaterThanOrEqual(0.98);
    });
  },
);

test('no wrong option shares a gloss with the word', () => {
  const entries = [
    ['两', 'хоёр, хос'],
    ['双', 'хос'],
    ['三', 'гурав'],
    ['四', 'дөрөв'],
    ['五', 'тав'],
  ].map(([headword, meaningMn]) => buildStudyItem(headword, meaningMn));
  const {options} = createQuestion(entries, createSeededRandom(1));
  expect(
    Object.fromEntries(options.map(({label, outcome}) => [label, outcome])),
  ).toEqual({
    хоёр: 'correct',
    гурав: 'wrong',
    дөрөв: 'wrong',
    тав: 'wrong',
  });
});
