import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';
import { nativeDialogs } from './nativeDialogs';
import { nativeLinks } from './nativeLinks';
import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));

it('stores secrets so that they are readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('reports the launching link and later ones', () => {
  const listener = jest.fn();
  jest.mocked(Linking.getLinkingURL).mockReturnValue('kinbell://join/FIRST');

  nativeLinks.addLinkListener(listener);
  jest
    .mocked(Linking.addEventListener)
    .mock.calls[0]?.[1]({ url: 'kinbell://join/SECOND' });

  expect(listener.mock.calls).toEqual([
    ['kinbell://join/FIRST'],
    ['kinbell://join/SECOND'],
  ]);
});

describe('confirm', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation();
    const result = nativeDialogs.confirm({
      title: 'Remove?',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    const [, , buttons, options] = alert.mock.calls[0] ?? [];
    return { result, buttons, options };
  }

  it.each([
    ['destructive', true],
    ['cancel', false],
  ])('resolves the %s button to %s', async (style, expected) => {
    const { result, buttons } = openDialog();

    buttons?.find(button => button.style === style)?.onPress?.();

    await expect(result).resolves.toBe(expected);
  });

  it('resolves a dismissal to false', async () => {
    const { result, options } = openDialog();

    options?.onDismiss?.();

    await expect(result).resolves.toBe(false);
  });
});
