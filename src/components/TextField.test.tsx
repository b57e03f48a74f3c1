import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from './Button';
import { FormField } from './FormField';
import { PhoneField } from './PhoneField';
import { TextField } from './TextField';

function PhoneForm() {
  const { control, setError } = useForm({ defaultValues: { phone: '' } });
  return (
    <>
      <FormField
        control={control}
        name="phone"
        label="Phone"
        component={PhoneField}
      />
      <Button
        label="Save"
        onPress={() =>
          setError('phone', { message: 'Enter a valid phone number' })
        }
      />
    </>
  );
}

test('a multiline field has a Done key that closes the keyboard', () => {
  render(<TextField label="Note" value="" multiline />);
  expect(screen.getByLabelText('Note').props).toMatchObject({
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
  });
});

test('the counter shows the length against maxLength', () => {
  render(
    <TextField label="Title" value="Short walk" maxLength={60} hasCounter />,
  );
  expect(screen.getByText('10/60')).toBeOnTheScreen();
});

test('the password toggle reveals the text', async () => {
  render(<TextField label="Password" value="secret" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await userEvent.press(
    screen.getByRole('button', { name: 'Show characters' }),
  );
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a bound phone field masks typed digits', async () => {
  render(<PhoneForm />);
  await userEvent.type(screen.getByLabelText('Phone'), '+13125550142');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+1 312 555 0142');
});

test('a bound field shows its form error', async () => {
  render(<PhoneForm />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
});
