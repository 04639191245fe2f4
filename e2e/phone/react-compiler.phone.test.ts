import { render } from '@testing-library/react-native';
import { createElement } from 'react';

import { Text } from '@/components/ui/Text';

test('the tests run compiled components, which reuse what they drew for the same props', () => {
  const screen = render(createElement(Text, {}, 'Same'));
  const { style } = screen.getByText('Same').props;
  screen.rerender(createElement(Text, {}, 'Same'));
  expect(style).toBeInstanceOf(Array);
  expect(screen.getByText('Same').props.style).toBe(style);
});
