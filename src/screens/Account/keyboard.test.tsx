import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { TextInput } from 'react-native';
import { buildCircle } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ChangePasswordScreen } from '../ChangePassword/ChangePasswordScreen';
import { DeleteAccountScreen } from '../DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen } from '../EditProfile/EditProfileScreen';
import { ForgotPasswordScreen } from '../ForgotPassword/ForgotPasswordScreen';
import { SignInScreen } from '../SignIn/SignInScreen';
import { SignUpScreen } from '../SignUp/SignUpScreen';

it.each<[string, ComponentType<never>, number]>([
  ['Sign in', SignInScreen, 2],
  ['Sign up', SignUpScreen, 4],
  ['Forgot password', ForgotPasswordScreen, 1],
  ['Edit profile', EditProfileScreen, 2],
  ['Change password', ChangePasswordScreen, 2],
  ['Delete account', DeleteAccountScreen, 1],
])(
  'shows Done on the keyboard of each field of %s',
  async (_, Screen, fieldCount) => {
    await renderScreen(Screen, {
      circles: [buildCircle({ isLastAdmin: false })],
    });

    const returnKeyTypes = screen
      .UNSAFE_getAllByType(TextInput)
      .map(input => input.props.returnKeyType);

    expect(returnKeyTypes).toEqual(Array(fieldCount).fill('done'));
  },
);
