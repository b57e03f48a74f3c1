import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressControl } from '../../../dev/testing/interactions';
import { renderWithProviders } from '../../../dev/testing/renderScreen';
import { Button } from '../../components/Button';

function FailingButton() {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    throw new Error('render failed');
  }
  return <Button label="Fail" onPress={() => setHasFailed(true)} />;
}

it('replaces the app after a render error, and restarts it', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderWithProviders(<FailingButton />);

  await pressControl('Fail');
  await pressControl('Restart Kinbell');

  expect(await screen.findByRole('button', { name: 'Fail' })).toBeOnTheScreen();
});
