import { screen } from '@testing-library/react-native';
import { getButton, launchApp, openTab, pressButton, runAndFlush, typeText } from '../harness/app';
import { addActivity } from '../harness/services';

test('a long list in Edit activities can be searched', async () => {
  const { services } = await launchApp();
  await runAndFlush(async () => {
    for (let number = 1; number <= 17; number++) {
      await addActivity(services, `Project ${number}`);
    }
  });
  await pressButton('Edit activities');

  await typeText('Find an activity', '17');

  expect(screen.getAllByRole('button', { name: /^Edit Project/ })).toHaveLength(1);
  expect(getButton('Edit Project 17')).toBeOnTheScreen();
});

test('with no activities, Log time offers to create one', async () => {
  await launchApp();
  await openTab('Timeline');
  await pressButton('Log time');

  await pressButton('Create an activity');
  await typeText('Name', 'Reading');
  await pressButton('Save');
  await pressButton(/^Activity,/);

  expect(screen.getByRole('radio', { name: 'Reading' })).toBeOnTheScreen();
});
