import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADII } from '@/theme/layout';

import { Column, type FlexProps } from './Flex';

interface PanelProps extends FlexProps {
  padded?: boolean;
  highlighted?: boolean;
}

/** The large-radius card that holds a screen's main figures. */
export function Panel({ padded = true, highlighted = false, style, ...props }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <Column
      style={[styles.panel, padded && styles.padded, highlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  padded: { padding: 14 },
  highlighted: { borderColor: palette.accentText },
}));
