import fc from 'fast-check';
import { calculatePercentages } from '../../src/rules/percentages';

test.each([
  { values: [60, 30], expected: [67, 33] },
  { values: [5, 5, 5], expected: [34, 33, 33] },
  { values: [1, 4, 1], expected: [17, 67, 16] },
  { values: [0, 7], expected: [0, 100] },
  { values: [0, 0], expected: [0, 0] },
  { values: [], expected: [] },
])('$values gives $expected', ({ values, expected }) => {
  expect(calculatePercentages(values)).toEqual(expected);
});

const durations = fc.array(fc.integer({ min: 1, max: 2 ** 40 }), { minLength: 1, maxLength: 150 });

test('percentages sum to 100', () => {
  fc.assert(
    fc.property(durations, values => {
      expect(calculatePercentages(values).reduce((sum, value) => sum + value)).toBe(100);
    }),
    { seed: 1 },
  );
});

test('each percentage is within one point of its exact share', () => {
  fc.assert(
    fc.property(durations, values => {
      const total = values.reduce((sum, value) => sum + value);
      calculatePercentages(values).forEach((percentage, index) => {
        expect(Math.abs(percentage - (values[index]! * 100) / total)).toBeLessThan(1);
      });
    }),
    { seed: 1 },
  );
});
