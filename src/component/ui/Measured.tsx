import { useState, type ReactElement, type ReactNode } from 'react';
import { Column } from './Layout';

interface Props {
  fill?: boolean;
  children: (width: number) => ReactNode;
}

/** For content that needs its width as a number, such as a chart. */
export function Measured({ fill, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    // A covered screen measures 0 in the browser, which must not unmount the content.
    <Column fill={fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && children(width)}
    </Column>
  );
}
