import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Input, Sheet } from '../..';
import { renderApp } from '../../../../../test/renderApp';

test('leaves autoFocus to the native view on a page', () => {
  render(<Input aria-label="Title" autoFocus />);

  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('defers autoFocus in a sheet until the sheet has opened', async () => {
  await renderApp({
    element: (
      <Sheet isOpen onClose={jest.fn()}>
        <Input aria-label="Title" autoFocus />
      </Sheet>
    ),
  });
  const input = await screen.findByLabelText('Title');
  expect(input).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  // The event bubbles to the sheet's `onChange`, which reports the end of the opening animation.
  fireEvent(input, 'change', 0);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
