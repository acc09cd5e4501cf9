import { screen } from '@testing-library/react-native';
import {
  getButton,
  getTile,
  launchApp,
  openTab,
  pressButton,
  runAndFlush,
  setSwitch,
  typeText,
} from '../harness/app';
import { addActivity, addEntry } from '../harness/services';

beforeEach(async () => {
  const { services } = await launchApp();
  await runAndFlush(async () => {
    await addEntry(services, await addActivity(services, 'Reading'), '09:00', '10:00');
    await addActivity(services, 'Writing');
  });
  await pressButton('Edit activities');
});

async function moveReadingToNewGroup(groupName) {
  await pressButton('Edit Reading');
  await pressButton('New group');
  await typeText('Group name', groupName);
  await pressButton('Create group');
  await pressButton('Save');
}

test('moving an activity reorders the tiles', async () => {
  await pressButton('Move Writing up');
  await pressButton('Back');

  expect(screen.getAllByRole('button', { name: /today/ })[0]).toHaveTextContent(/^Writing/);
});

test('a new group becomes a section on Track', async () => {
  await moveReadingToNewGroup('Leisure');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leisure' })).toBeOnTheScreen();
});

test('a group can be renamed', async () => {
  await moveReadingToNewGroup('Leisure');

  await pressButton('Edit Leisure');
  await typeText('Group name', 'Evenings');
  await pressButton('Rename group');

  expect(getButton('Edit Evenings')).toBeOnTheScreen();
});

test('an archived activity can be restored', async () => {
  await pressButton('Edit Reading');
  await setSwitch('Archived', true);
  await pressButton('Save');

  await pressButton('Restore Reading');
  await pressButton('Back');

  expect(getTile('Reading')).toHaveTextContent(/1h 00m today/);
});

test('a duplicate name is reported at the field', async () => {
  await pressButton('Edit Reading');
  await typeText('Name', 'writing');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have an activity called “Writing”.',
  );
});

test.each([
  ['Keep entries', 'Deleted activity'],
  ['Delete entries', 'Nothing tracked'],
])('after deleting with "%s", the Timeline shows "%s"', async (choice, expectedText) => {
  await pressButton('Edit Reading');
  await pressButton('Delete activity');
  await pressButton(choice);
  await pressButton('Back');
  await openTab('Timeline');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
