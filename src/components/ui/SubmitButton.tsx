import type { ReactNode } from 'react';

import { Button } from './Button';
import { Caption } from './Text';

interface SubmitButtonProps {
  label: string;
  disabledReason: string | undefined;
  onPress: () => void;
}

/** A form's main button, with the reason above it while it is disabled. */
export function SubmitButton({ disabledReason, ...props }: SubmitButtonProps): ReactNode {
  return (
    <>
      {disabledReason ? <Caption align="center">{disabledReason}</Caption> : null}
      <Button accessibilityHint={disabledReason} disabled={disabledReason !== undefined} {...props} />
    </>
  );
}
