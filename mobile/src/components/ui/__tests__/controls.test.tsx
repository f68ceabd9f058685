import { render, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { Button, Chip, FitRing, playHaptic, ProgressBar } from '..';

jest.useFakeTimers();

test.each(['isLoading', 'isDisabled'])('Button ignores a press while %s', async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['selectable', 'checkbox'],
  ['filter', 'radio'],
])('a selected %s Chip is a checked %s', (variant, expectedRole) => {
  render(<Chip label="Design" variant={variant} isSelected onPress={jest.fn()} />);

  expect(screen.getByRole(expectedRole, { name: 'Design' })).toBeChecked();
});

test('FitRing names its score and label', () => {
  render(<FitRing score={64} label="Moderate" />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Fit score 64 out of 100, Moderate');
});

test.each([
  [2, 6, 33],
  [0, 0, 0],
])('ProgressBar reports %i of %i as %i percent', (value, max, expectedPercent) => {
  render(<ProgressBar label="Steps" value={value} max={max} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test('playHaptic avoids the vibrator API on Android', () => {
  const isAndroid = Platform.OS === 'android';

  playHaptic('selection');

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
