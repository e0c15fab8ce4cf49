import type { ComponentProps, ReactElement } from 'react';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { useLargeText } from '../ui/largeText';
import { Column, Row } from '../ui/Layout';

type Props = Pick<ComponentProps<typeof Figure>, 'label' | 'detail' | 'amount'> & {
  badge: BadgeProps;
};

/** A Display's main figure and its status. With large text the status goes under it, to leave it room. */
export function BadgedFigure({ badge, ...figure }: Props): ReactElement {
  const large = useLargeText();
  return (
    <>
      <Row>
        <Column fill>
          <Figure {...figure} variant="hero" onDisplay />
        </Column>
        {!large && <Badge {...badge} />}
      </Row>
      {large && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
    </>
  );
}
