import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import type { Spacing } from '@/theme/layout';

export interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill = false, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      // React Native would flatten a layout-only view and drop its role.
      collapsable={props.role === undefined}
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ style, ...props }: FlexProps): ReactNode {
  return <Column align="center" style={[{ flexDirection: 'row' }, style]} {...props} />;
}
