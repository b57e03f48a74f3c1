import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  [{}, 1],
  [{ isBusy: true }, 0],
  [{ isDisabled: true }, 0],
])(
  'a press with %j calls onPress %d times',
  async (props, expectedCallCount) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
