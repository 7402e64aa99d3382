import { screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';

const events = [
  createEvent({ siteName: 'Town Hall', startsAt: '2027-01-08T13:00:00Z', lat: 47.33 }),
  createEvent({ siteName: 'School', startsAt: '2027-01-11T13:00:00Z', lat: 47.38 }),
  createEvent({ siteName: 'Library', startsAt: '2027-01-28T13:00:00Z', lat: 47.43 }),
];

it.each([
  ['red', 'Town Hall, Today', '#DC1E1E'],
  ['orange', 'School, In 3 days', '#F59E0B'],
  ['blue', 'Library, In 20 days', '#2F7CF6'],
])('draws a %s marker for "%s"', async (_colorName, name, expectedFill) => {
  await launchApp({ events });

  const drop = within(screen.getByRole('button', { name })).getByTestId('drop');

  expect(drop.props.fill.payload).toBe(processColor(expectedFill));
});
