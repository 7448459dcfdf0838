import { memo, type ReactElement } from 'react';

import { BAG } from './drawings/bag';
import { PictureView } from './picture-view';

/** `size` is the bag's height. It is 0.8 times as wide. */
export const PaperBag = memo(function PaperBag({ size }: { size: number }): ReactElement {
  return <PictureView picture={BAG} height={size} />;
});
