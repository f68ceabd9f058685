import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { buildCounselor } from '../../../../test/fixtures';
import { CounselorAvatar } from '../CounselorAvatar';

test('draws the shape in the counselor’s color', () => {
  const { avatar } = buildCounselor();

  render(<CounselorAvatar avatar={avatar} />);

  const fills = screen.root.findAllByType(Path).map((path) => path.props.fill);
  expect(fills).toContain(`#${avatar.shapeColor}`);
});
