import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';
import { enterText, openTab, pullToRefresh } from '@/test/support/userActions';

// A render creates a new props object, so an identical object proves that none happened.
const getRowProps = () => screen.getByTestId('event-name').props;
const getListProps = () => screen.getByTestId('events-list').props;

let device;

beforeEach(async () => {
  device = await launchApp({ events: [createEvent()] });
  await openTab('List');
  await advanceTime(1000);
});

it('does not render the list while the user types a town', async () => {
  const listProps = getListProps();

  await enterText('Search for a town or address', 'Ber');

  expect(getListProps() === listProps).toBe(true);
});

it('does not render the list when the clock ticks', async () => {
  const listProps = getListProps();

  await advanceTime(180_000);

  expect(getListProps() === listProps).toBe(true);
});

it('renders no row after a sync that finds nothing changed', async () => {
  const rowProps = getRowProps();

  await pullToRefresh('events');

  expect(getRowProps() === rowProps).toBe(true);
});

it('renders the row after a sync that changes its event', async () => {
  const rowProps = getRowProps();
  device.server.events = [createEvent({ town: 'Kloten' })];

  await pullToRefresh('events');

  expect(getRowProps() === rowProps).toBe(false);
});
