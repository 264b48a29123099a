import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADII } from '@/theme/layout';

import { Column, type FlexProps } from './Flex';

const CARD_PADDING = 14;
/** The width that a card's padding and border take from its content. */
export const CARD_HORIZONTAL_INSET = 2 * (CARD_PADDING + 1);

export function Card({ style, ...props }: FlexProps): ReactNode {
  const styles = useStyles();
  return <Column style={[styles.sides, styles.top, styles.bottom, styles.padded, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: PropsWithChildren<SegmentPosition>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  sides: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: CARD_PADDING,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  padded: { paddingVertical: 12 },
  divider: { height: 1, backgroundColor: palette.border },
}));
