import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, flushUpdates } from './device';

/** Gives the next `count` activities of the quiz the rating named `label`. */
export async function rateActivities(label: string, count = 1) {
  for (let index = 0; index < count; index += 1) {
    fireEvent.press(screen.getByRole('radio', { name: label }));
    await advanceTime(500);
  }
  await flushUpdates();
}
