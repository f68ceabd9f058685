import { fireEvent, screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { AccessibilityInfo } from 'react-native';
import { ActionSheet, Button, ConfirmSheet, OptionSheet, TextEditSheet } from '../..';
import { pressButton, pressControl, typeText } from '../../../../../test/actions';
import { renderApp } from '../../../../../test/renderApp';
import { NetworkError } from '../../../../domain/errors';
import { useSheets } from '../../../../hooks/useSheets';
import { useAuth } from '../../../../queries/auth';

const SHEET_NAMES = ['Rename', 'Sort', 'Remove', 'Sign out'];

function SheetHost({ onSubmit }) {
  const { openSheet, getSheetProps } = useSheets();
  const { signOut } = useAuth();
  const actions = SHEET_NAMES.map((label) => ({
    label,
    icon: Pencil,
    onPress: () => openSheet(label),
  }));
  return (
    <>
      <Button label="Menu" onPress={() => openSheet('Menu')} />
      <ActionSheet {...getSheetProps('Menu')} title="Actions" actions={actions} />
      <TextEditSheet
        {...getSheetProps('Rename')}
        title="Edit"
        label="Title"
        initialValue="Old"
        maxLength={10}
        onSave={onSubmit}
      />
      <OptionSheet
        {...getSheetProps('Sort')}
        title="Sort by"
        options={[{ value: 'salary', label: 'Pay' }]}
        onSelect={onSubmit}
      />
      <ConfirmSheet
        {...getSheetProps('Remove')}
        title="Remove?"
        confirmLabel="Yes"
        onConfirm={onSubmit}
      />
      <ConfirmSheet
        {...getSheetProps('Sign out')}
        title="Sign out?"
        confirmLabel="Yes"
        onConfirm={signOut}
      />
    </>
  );
}

async function openSheet(name, onSubmit = jest.fn()) {
  const app = await renderApp({ element: <SheetHost onSubmit={onSubmit} /> });
  await pressButton('Menu');
  await pressButton(name);
  return { ...app, onSubmit };
}

function rejectWithTimeout() {
  return Promise.reject(new NetworkError('timeout'));
}

describe('Sheet', () => {
  test('replaces the sheet that opened it', async () => {
    await openSheet('Remove');

    expect(await screen.findByRole('heading')).toHaveTextContent('Remove?');
  });

  test('hides the page from screen readers', async () => {
    await openSheet('Remove');

    expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
  });

  test('moves the screen reader to its title once it has opened', async () => {
    await openSheet('Remove');
    const title = await screen.findByRole('heading');
    expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();

    // The event bubbles to the sheet's `onChange`, which reports the end of the opening animation.
    fireEvent(title, 'change', 0);

    const [target, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([target.props.children, eventType]).toEqual(['Remove?', 'focus']);
  });

  test('closes on the Android back button', async () => {
    const { pressBackButton } = await openSheet('Remove');

    await pressBackButton();

    expect(screen.queryByText('Remove?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  });

  test('closes when its screen unmounts', async () => {
    await openSheet('Sign out');

    await pressButton('Yes');

    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('ConfirmSheet', () => {
  test('stays open with the error when the action fails', async () => {
    await openSheet('Remove', rejectWithTimeout);

    await pressButton('Yes');

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  });

  test('does not run the action on Cancel', async () => {
    const { onSubmit } = await openSheet('Remove');

    await pressButton('Cancel');

    expect(onSubmit).not.toHaveBeenCalled();
  });
});

test('OptionSheet reports the selected value', async () => {
  const { onSubmit } = await openSheet('Sort');

  await pressControl('radio', 'Pay');

  expect(onSubmit).toHaveBeenCalledWith('salary');
});

describe('TextEditSheet', () => {
  test('saves trimmed text and closes', async () => {
    const { onSubmit } = await openSheet('Rename');
    await typeText('Title', ' New ');

    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('New');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('keeps the text when saving fails', async () => {
    await openSheet('Rename', rejectWithTimeout);
    await typeText('Title', 'New');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New');
  });

  test('refuses text over maxLength without truncating it', async () => {
    await openSheet('Rename');

    await typeText('Title', 'Eleven char');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 10 characters. This has 11.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks before a dismissal discards typed text', async () => {
    await openSheet('Rename');
    await typeText('Title', 'New');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New');
  });

  test('starts from initialValue after a discard', async () => {
    await openSheet('Rename');
    await typeText('Title', 'New');

    for (const name of ['Close', 'Discard', 'Menu', 'Rename']) await pressButton(name);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Old');
  });
});
