import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Picture } from './paper/picture';

type Props = { picture: Picture; height: number };

/** Pictures only repeat the words beside them, so screen readers skip them. */
export function PictureView({ picture, height }: Props): ReactElement {
  return (
    <Svg
      aria-hidden
      width={(height * picture.width) / picture.height}
      height={height}
      viewBox={`0 0 ${picture.width} ${picture.height}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {picture.layers.map((layer, index) => (
        <Path key={index} {...layer} />
      ))}
    </Svg>
  );
}
