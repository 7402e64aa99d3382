import { changeAppState, launchApp, relaunchApp } from '@/test/support/appLifecycle';
import { getPendingFireTimes } from '@/test/support/createTestDevice';
import { createHistory } from '@/test/support/fixtures';
import { openTab, pressButton, selectOption, toggleSwitch } from '@/test/support/userActions';
import { addDonation } from '@/test/support/userFlows';

const OPT_IN_NAME = /^Tell me when I can give again/;

let device;

beforeEach(async () => {
  device = await launchApp({
    history: createHistory(['2026-04-01', '2026-06-01', '2026-08-01', '2026-12-01']),
  });
  await openTab('Settings');
});

it('schedules nothing by default, even with the permission', async () => {
  device.notifier.permission = 'granted';

  await relaunchApp(device);

  expect(getPendingFireTimes(device)).toEqual([]);
});

describe('after opting in', () => {
  beforeEach(() => toggleSwitch(OPT_IN_NAME));

  it('schedules 09:00 on the next eligible date, once across launches', async () => {
    await relaunchApp(device);

    expect(getPendingFireTimes(device)).toEqual(['2027-01-26T08:00:00.000Z']);
  });

  it('is scheduled again at launch, although it is reported as pending', async () => {
    const [previousId] = await device.notifier.getPendingIds();

    await relaunchApp(device);

    expect(await device.notifier.getPendingIds()).toEqual([expect.not.stringMatching(previousId)]);
  });

  it('follows a change of sex', async () => {
    await selectOption('Female');

    expect(getPendingFireTimes(device)).toEqual(['2027-04-01T07:00:00.000Z']);
  });

  it('follows a new donation', async () => {
    await addDonation('2026-02-01');

    expect(getPendingFireTimes(device)).toEqual(['2027-02-01T08:00:00.000Z']);
  });

  it('follows a deleted donation', async () => {
    await pressButton('1 December 2026, Old Library');
    await pressButton('Delete donation');

    expect(getPendingFireTimes(device)).toEqual([]);
  });

  it('follows a change of time zone', async () => {
    setTimeZone('America/Los_Angeles');

    await changeAppState('active');

    expect(getPendingFireTimes(device)).toEqual(['2027-01-26T17:00:00.000Z']);
  });

  it.each([OPT_IN_NAME, 'Allow notifications'])('is cancelled by the switch %s', async (name) => {
    await toggleSwitch(name);

    expect(getPendingFireTimes(device)).toEqual([]);
  });
});
