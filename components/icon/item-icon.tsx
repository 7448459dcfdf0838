import { memo, type ReactElement } from 'react';

import type { Category } from '../../core/lexicon/aisles';
import { iconPicture } from './icon-picture';
import { PictureView } from './picture-view';

type Props = { iconKey: string; category: Category; size: number };

export const ItemIcon = memo(function ItemIcon({ iconKey, category, size }: Props): ReactElement {
  return <PictureView picture={iconPicture(iconKey, category)} height={size} />;
});
