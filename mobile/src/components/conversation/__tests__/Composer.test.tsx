import { fireEvent, screen } from '@testing-library/react-native';
import { renderConversation, sendText } from '../../../../test/renderConversation';

test('stays empty when iOS applies an autocorrection after the send', async () => {
  await renderConversation();
  const input = await screen.findByLabelText('Message');
  await sendText('I love hikign');

  fireEvent.changeText(input, 'I love hiking');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
