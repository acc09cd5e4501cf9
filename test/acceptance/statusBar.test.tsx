import { screen } from '@testing-library/react-native';
import { launchApp, openTab } from '../harness/app';

test.each([
  ['Timeline', 'light'],
  ['Settings', 'auto'],
])('the status bar style on %s is %s', async (tabName, expected) => {
  await launchApp();
  await openTab(tabName);
  const [stackScreen] = screen.root.findAllByType('RNSScreen');
  expect(stackScreen.props.statusBarStyle).toBe(expected);
});
