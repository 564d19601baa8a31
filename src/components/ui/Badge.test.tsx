import { render, screen } from '@testing-library/react-native';

import { CountBadge } from './Badge';

test('a count does not grow with the system font scale', () => {
  render(<CountBadge count={13} />);

  expect(screen.getByText('13')).toHaveProp('maxFontSizeMultiplier', 1);
});
