import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Button } from './Button';
import { ToastProvider } from './Toast';
import { useExternalLinks } from './useExternalLinks';

function CallButton() {
  const { callPhone } = useExternalLinks();
  return <Button label="Call" onPress={() => callPhone('+13125550188')} />;
}

test('a device without a dialer is shown the number', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no handler for tel:'));
  render(<CallButton />, { wrapper: ToastProvider });

  await userEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(
    await screen.findByText(
      'This device can’t make calls. Dial +1 312 555 0188.',
    ),
  ).toBeOnTheScreen();
});
