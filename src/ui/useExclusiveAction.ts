import { useRef, useState } from 'react';

/**
 * Returns a press handler that ignores calls while `action` is running, so that a double tap runs
 * it once, and whether it is running. `action` handles its own errors.
 */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
): [runAction: (...parameters: Parameters) => void, isRunning: boolean] {
  // State alone is not enough: a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...parameters).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
