import characterData from 'hanzi-writer-data/人.json';
import {LIGHT_COLORS} from '../../src/theme/colors';
import {expect, openApp, test} from '../support/app';
import {createLearner} from '../support/devices';
import {drawStroke, openWordWriting} from '../support/writing';

test('stroke 2 of 人 before stroke 1 is rejected in red, and the hint appears after 3 misses', async ({
  page,
}) => {
  await openApp(page, await createLearner());
  await openWordWriting(page, '人');
  const [firstMedian, secondMedian] = characterData.medians;
  const hint = page.getByTestId('stroke-hint');
  const acceptedStrokes = page.getByTestId('accepted-stroke');

  await drawStroke(page, secondMedian);
  await expect(page.getByTestId('rejected-stroke')).toHaveAttribute(
    'stroke',
    LIGHT_COLORS.error,
  );
  await drawStroke(page, secondMedian);
  await expect(hint).toHaveCount(0);
  await drawStroke(page, secondMedian);
  await expect(hint).toHaveAttribute('d', characterData.strokes[0]);
  await expect(acceptedStrokes).toHaveCount(0);

  await drawStroke(page, firstMedian);
  await expect(acceptedStrokes).toHaveAttribute('fill', LIGHT_COLORS.green);
  await expect(hint).toHaveCount(0);
});
