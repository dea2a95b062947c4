import {rules} from '../../src/data/rules';
import {household} from '../support/households';
import {openWith, tap, text, titleOf} from './driver';

test('the first three overlooked points are shown, and the rest at a tap', async () => {
  const points = rules.templates.address.overlooked.map(point => point.text.en);
  await openWith(household());
  await tap(titleOf('address'));
  expect(points.filter(text)).toEqual(points.slice(0, 3));

  await tap(`Show ${points.length - 3} more`);
  expect(points.filter(text)).toEqual(points);
});
