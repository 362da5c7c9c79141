import { useRef, useState } from 'react';

/** Runs one `task` at a time. A call made while it runs, as by a double tap, does nothing. */
export function useExclusiveTask(task: () => Promise<void>) {
  // State alone would miss a second call that comes before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const runTask = () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  };
  return { runTask, isRunning };
}
