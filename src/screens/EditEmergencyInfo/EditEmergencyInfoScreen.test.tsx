import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildEmergencyInfo } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { EditEmergencyInfoScreen } from './EditEmergencyInfoScreen';

const INFO_PATH = '/circles/{id}/emergency-info';

function renderEditor() {
  const server = new FakeServer()
    .respond('get', INFO_PATH, buildEmergencyInfo())
    .respond('put', INFO_PATH, buildEmergencyInfo());
  return renderScreen(EditEmergencyInfoScreen, {
    server,
    params: { wearerId: 'wearer-rose' },
  });
}

it('saves every field and closes without a discard prompt', async () => {
  const { server, platform } = await renderEditor();

  await fillField('Emergency number', '(312) 555-0100');
  await pressControl('Save');

  await waitFor(() =>
    expect(screen.queryByLabelText('Emergency number')).toBeNull(),
  );
  expect(platform.dialogs.confirm).not.toHaveBeenCalled();
  expect(server.getRequests('put', INFO_PATH)[0]?.body).toEqual({
    homeAddress: '12 Alder Street, Chicago',
    doorCode: 'Key safe 4821',
    conditions: 'Type 2 diabetes',
    medicines: 'Metformin',
    allergies: '',
    emergencyNumber: '+13125550100',
  });
});

it('refuses an emergency number that cannot be dialed', async () => {
  await renderEditor();

  await fillField('Emergency number', '555 0100');
  await pressControl('Save');

  expect(
    await screen.findByText(
      'Enter a short number like 911, or a full phone number',
    ),
  ).toBeOnTheScreen();
});

it('keeps the text when saving fails', async () => {
  const { server } = await renderEditor();
  server.refuse('put', INFO_PATH, 500, 'internal_error');

  await fillField('Allergies', 'Penicillin');
  await pressControl('Save');

  expect(
    await screen.findByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Penicillin');
});
