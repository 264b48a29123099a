export const DOUBLE_TAP_INTERVAL_MS = 350;
export const DOUBLE_TAP_RADIUS = 20;

export interface Tap {
  controlId: string;
  /** From a monotonic clock. */
  timeMs: number;
  /** Null for an activation by a screen reader or a keyboard. */
  position: { x: number; y: number } | null;
  /** Whether an immediate second tap on this control is intentional, as on Undo. */
  repeatable: boolean;
}

function isSameTarget(first: Tap, second: Tap): boolean {
  if (first.controlId === second.controlId) return true;
  if (!first.position || !second.position) return false;
  return (
    Math.hypot(first.position.x - second.position.x, first.position.y - second.position.y) <=
    DOUBLE_TAP_RADIUS
  );
}

/**
 * Rejects the second tap of a double tap. It compares positions as well as controls, because the first tap
 * can open or close a sheet and so put another control under the finger.
 */
export class DoubleTapFilter {
  private previousTap: Tap | null = null;

  acceptTap(tap: Tap): boolean {
    const { previousTap } = this;
    if (
      previousTap &&
      tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      isSameTarget(previousTap, tap)
    ) {
      return false;
    }
    this.previousTap = tap.repeatable ? null : tap;
    return true;
  }
}
