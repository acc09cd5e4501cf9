import { parseDurationInput } from '../../src/rules/durationInput';

test.each(['1:30', '1:30:00', '90', '90 min', '1h 30m', '1H30', '1,5h'])(
  '"%s" is 90 minutes',
  text => {
    expect(parseDurationInput(text)).toBe(90 * 60_000);
  },
);

test.each(['', '1:75', '-5', 'soon', '1.5'])('"%s" is not a duration', text => {
  expect(parseDurationInput(text)).toBeNull();
});
