import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';

import { ItemIcon } from './item-icon';
import { PaperBag } from './paper-bag';

test('an icon is square, and screen readers skip it', async () => {
  await render(<ItemIcon iconKey="apple" category="produce" size={36} />);
  expect(screen.root).toHaveStyle({ width: 36, height: 36 });
  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

test('the bag is four fifths as wide as it is tall', async () => {
  await render(<PaperBag size={100} />);
  expect(screen.root).toHaveStyle({ width: 80, height: 100 });
});
