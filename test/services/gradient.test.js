import {render, screen} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {PhoneGradient} from '../../src/services/gradient/PhoneGradient';

test('fills its parent from corner to corner, and takes no touches', () => {
  const colors = ['#5B54EA', '#7C3AED'];
  render(<PhoneGradient colors={colors} />);
  expect(screen.root).toHaveStyle({
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  });
  expect(screen.root.props).toMatchObject({
    colors: colors.map(processColor),
    startPoint: {x: 0, y: 0},
    endPoint: {x: 1, y: 1},
    pointerEvents: 'none',
  });
});
