import NetInfo from '@react-native-community/netinfo';
import { Alert, Appearance, Share } from 'react-native';
import { dialog } from '@/src/adapters/dialog';
import { links } from '@/src/adapters/links';
import { createNetworkMonitor } from '@/src/adapters/networkMonitor';
import { shareSheet } from '@/src/adapters/shareSheet';
import { systemPreferences } from '@/src/adapters/systemPreferences';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: async () => 'dropby://events/e41',
}));

it.each([
  ['the confirm button', true, ([, , buttons]) => buttons[1].onPress()],
  ['the cancel button', false, ([, , buttons]) => buttons[0].onPress()],
  ['a dismissal', false, ([, , , options]) => options.onDismiss()],
])(
  'resolves a confirmation after %s with %s',
  async (_description, expectedResult, answerAlert) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((...alertArguments) => answerAlert(alertArguments));

    expect(
      await dialog.requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' }),
    ).toBe(expectedResult);
  },
);

it('shares text and link in `message`', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Text https://example.org');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Text https://example.org' });
});

it('reports the URL that launched the app', async () => {
  expect(await new Promise(links.subscribeToUrls)).toBe('dropby://events/e41');
});

it('disables the reachability requests of NetInfo', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('clears the colour scheme override for the system theme', () => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  systemPreferences.applyTheme('system');

  expect(Appearance.setColorScheme).toHaveBeenCalledWith('unspecified');
});
