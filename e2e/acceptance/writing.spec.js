import {LIGHT_COLORS} from '../../src/theme/colors';
import {expect, test} from '../support/app';
import {drawStroke, startWriting} from '../support/writing';

test('stroke 2 of 人 before stroke 1 is rejected in red, and the hint appears after 3 misses', async ({
  page,
}) => {
  const {characters} = await startWriting(page, '人');
  const [firstStroke, secondStroke] = characters[0].strokes;
  const hint = page.getByTestId('stroke-hint');
  const acceptedStrokes = page.getByTestId('accepted-stroke');

  await drawStroke(page, secondStroke.median);
  await expect(page.getByTestId('rejected-stroke')).toHaveAttribute(
    'stroke',
    LIGHT_COLORS.error,
  );
  await drawStroke(page, secondStroke.median);
  await expect(hint).toHaveCount(0);
  await drawStroke(page, secondStroke.median);
  await expect(hint).toHaveAttribute('d', firstStroke.outline);
  await expect(acceptedStrokes).toHaveCount(0);

  await drawStroke(page, firstStroke.median);
  await expect(acceptedStrokes).toHaveAttribute('fill', LIGHT_COLORS.green);
  await expect(hint).toHaveCount(0);
});
