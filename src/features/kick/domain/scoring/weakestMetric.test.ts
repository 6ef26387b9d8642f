import { weakestMetric } from './weakestMetric';

test('ties go to the earlier of support, chamber, hip turn, extension and snap', () => {
  const subscores = { chamber: 50, extension: 50, hipTurn: 50, support: 50, snap: 50 };
  const order = [];
  for (let metric = weakestMetric(subscores); metric; metric = weakestMetric(subscores)) {
    order.push(metric);
    subscores[metric] = 90;
  }
  expect(order).toEqual(['support', 'chamber', 'hipTurn', 'extension', 'snap']);
});
