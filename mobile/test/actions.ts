import { act, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates } from './device';

/** Waits for a control, presses it and settles the requests that it starts. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Waits for a text field and replaces its text. */
export async function typeText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Calls a function that updates the app, such as `mutate` or `router.push`, and settles it. */
export async function runAction(action: () => unknown) {
  act(() => void action());
  await flushUpdates();
}
