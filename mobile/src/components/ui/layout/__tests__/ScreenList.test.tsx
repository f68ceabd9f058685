import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenList } from '../ScreenList';

function buildList(titles) {
  return <ScreenList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the late layout event of a removed row', () => {
  jest.useFakeTimers();
  render(buildList(['Nurse', 'Baker']));
  const onLayout = findLayoutHandler(screen.getByText('Baker'));

  screen.rerender(buildList(['Nurse']));

  const event = { nativeEvent: { layout: { width: 350, height: 60 } } };
  expect(() => act(() => onLayout(event))).not.toThrow();
});
