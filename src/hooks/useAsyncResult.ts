import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  { status: 'LOADING' } | { status: 'ERROR'; retry: () => void } | { status: 'READY'; value: Value };

/** Calls `load` whenever its identity changes, so it must be memoized. */
export function useAsyncResult<Value>(load: () => Promise<Value>): AsyncResult<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<{ load: typeof load; result: AsyncResult<Value> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function settleResult(result: AsyncResult<Value>): void {
      if (isCurrent) setSettled({ load, result });
    }
    load().then(
      (value) => settleResult({ status: 'READY', value }),
      () => settleResult({ status: 'ERROR', retry: () => setAttemptCount(attemptCount + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return settled?.load === load ? settled.result : { status: 'LOADING' };
}
