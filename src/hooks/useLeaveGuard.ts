import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Runs `submit` at most once and lets it navigate away without a confirmation. */
  submitForm: (submit: () => void) => void;
}

/** Asks before a form with changes is left. While `onBack` is set, leaving calls it instead. */
export function useLeaveGuard(hasChanges: boolean, onBack?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const isSubmitted = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges || onBack !== undefined, ({ data }) => {
    if (isSubmitted.current) navigation.dispatch(data.action);
    else if (onBack) onBack();
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    submitForm: (submit) => {
      if (isSubmitted.current) return;
      isSubmitted.current = true;
      submit();
    },
  };
}
