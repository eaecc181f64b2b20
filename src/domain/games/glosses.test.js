import {buildStudyItem} from '../../../test/games';
import {getMeaningLabel, selectDistinctItems} from './glosses';

test.each([
  ['a qualifier', 'хоёр (тоо)', 'хоёр (тоолох үгийн өмнө)'],
  ['position', 'хос, хоёр', 'хоёр; давхар'],
  ['letter case, spaces and a full stop', ' Хоёр  удаа. ', 'хоёр удаа'],
  ['full-width punctuation', 'хос，хоёр（тоо）', 'хоёр'],
])(
  'glosses that differ only in %s conflict',
  (_, firstMeaning, secondMeaning) => {
    const items = [
      buildStudyItem('二', firstMeaning),
      buildStudyItem('两', secondMeaning),
    ];
    expect(selectDistinctItems(items)).toEqual([items[0]]);
  },
);

test('items with the same headword conflict', () => {
  const items = [buildStudyItem('还', 'бас'), buildStudyItem('还', 'буцаах')];
  expect(selectDistinctItems(items)).toEqual([items[0]]);
});

test('an own meaning does not hide a conflict of dictionary glosses', () => {
  const items = [
    buildStudyItem('二', '2', {senses: [{meaningMn: 'хоёр'}]}),
    buildStudyItem('两', 'хоёр'),
  ];
  expect(selectDistinctItems(items)).toEqual([items[0]]);
});

test('a shared qualifier is not a conflict', () => {
  const items = [
    buildStudyItem('二', 'хоёр (тоо, цифр)'),
    buildStudyItem('三', 'гурав (тоо, цифр)'),
  ];
  expect(selectDistinctItems(items)).toEqual(items);
});

test.each([
  ['чи, та, та нар', 'чи'],
  ['тэр (юм, амьтан), үүнийг', 'тэр (юм, амьтан)'],
  ['нийтийн үйлчилгээ (ус, цахилгаан, дулаан)', 'нийтийн үйлчилгээ'],
  ['а'.repeat(200), `${'а'.repeat(39)}…`],
])('the label of "%s" is "%s"', (meaningMn, expectedLabel) => {
  expect(getMeaningLabel({meaningMn})).toBe(expectedLabel);
});
