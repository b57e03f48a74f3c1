import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) =>
    jest
      .requireActual('react')
      .createElement('View', { ...props, testID: 'picker' }),
  DateTimePickerAndroid: {
    open: (props: object) => mockOpenDialog(props),
    dismiss: jest.fn(),
  },
}));

const isIos = Platform.OS === 'ios';
const onConfirm = jest.fn();
const onCancel = jest.fn();

async function openPicker(mode: 'date' | 'time', value: string) {
  render(
    <NativeDateTimePicker
      mode={mode}
      title="When"
      value={value}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
    { wrapper: NavigationContainer },
  );
  await act(async () => undefined);
  return isIos
    ? screen.getByTestId('picker').props
    : mockOpenDialog.mock.calls[0][0];
}

it('opens on the given date in the local time zone', async () => {
  const { value } = await openPicker('date', '2027-03-14');

  expect(value).toEqual(new Date(2027, 2, 14, 12));
});

it.each([
  ['time', '09:00', '18:05'],
  ['date', '2027-01-10', '2027-11-07'],
] as const)('returns the chosen %s as text', async (mode, value, expected) => {
  const { onValueChange } = await openPicker(mode, value);

  await act(async () => onValueChange({}, new Date(2027, 10, 7, 18, 5)));
  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

it('reports a dismissal as a cancel', async () => {
  const { onDismiss } = await openPicker('time', '09:00');

  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  } else {
    onDismiss();
  }

  expect(onCancel).toHaveBeenCalledTimes(1);
});
