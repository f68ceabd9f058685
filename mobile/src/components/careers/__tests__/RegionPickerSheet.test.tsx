import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { RegionPickerSheet } from '../RegionPickerSheet';

function renderPicker(props) {
  return renderApp({
    element: <RegionPickerSheet isOpen title="Region" onClose={jest.fn()} {...props} />,
  });
}

test('selects a region found by search', async () => {
  const onSelect = jest.fn();
  await renderPicker({ onSelect });
  await typeText('Search places', 'zealand');

  await pressControl('radio', 'New Zealand');

  expect(onSelect).toHaveBeenCalledWith('NZ');
});

test('lists the selected region first', async () => {
  await renderPicker({ selectedRegion: 'US-OH' });

  const [firstRow] = await screen.findAllByRole('radio');

  expect(firstRow).toHaveAccessibleName('Ohio');
  expect(firstRow).toBeChecked();
});
