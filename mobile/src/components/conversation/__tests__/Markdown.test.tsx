import { render, screen } from '@testing-library/react-native';
import { lightColors } from '../../../theme/colors';
import { Markdown } from '../Markdown';

function renderMarkdown(text: string) {
  render(<Markdown text={text} onLinkPress={jest.fn()} />);
}

test('replaces an image with its description', () => {
  renderMarkdown('![A salary chart](https://example.com/chart.png)');

  expect(screen.getByText('A salary chart')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('chart.png');
});

test('shows HTML as text', () => {
  renderMarkdown('<div>Block</div>\n\nAn <b>inline</b> tag');

  expect(screen.getByText('<div>Block</div>')).toBeOnTheScreen();
  expect(screen.getByText('An <b>inline</b> tag')).toBeOnTheScreen();
});

test('makes only https links pressable', () => {
  renderMarkdown('[Secure](https://example.com), [plain](http://example.com), [phone](tel:555)');

  expect(screen.getByRole('link')).toHaveTextContent('Secure');
});

test('shows a wholly emphasized paragraph as a side note', () => {
  renderMarkdown('_Rules differ by state._');

  expect(screen.getByText('Rules differ by state.')).toHaveStyle({ color: lightColors.secondary });
});

test('labels each table cell with its column', () => {
  renderMarkdown('| Role | Salary |\n|-|-|\n| Analyst | $80K |');

  expect(screen.getByText('Salary: $80K')).toBeOnTheScreen();
});

test('renders every prefix of a streamed reply', () => {
  const text = '# A\n\n3. **B**\n   - [x] `c`\n\n> d\n\n|e|f|\n|-|-|\n|g|h|i|\n\n```\nj\n```\n---';

  for (let length = 0; length <= text.length; length += 1) {
    expect(() => renderMarkdown(text.slice(0, length))).not.toThrow();
  }
});
