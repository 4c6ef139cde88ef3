import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

export type TransferControls = { signal: AbortSignal; onProgress: (fraction: number) => void };
type Task = (controls: TransferControls) => Promise<void>;

export type Transfer = {
  /** Null while no task runs. */
  percent: number | null;
  error: Error | null;
  run: (task: Task) => void;
  /** Aborts the running task and clears the error. */
  reset: () => void;
};

/** Runs one upload or download at a time, with progress. Leaving the screen aborts it. */
export function useTransfer(): Transfer {
  const controllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    networkMode: "always",
    mutationFn: (task: Task) => {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      setPercent(0);
      const onProgress = (fraction: number) =>
        setPercent(Math.min(100, Math.floor(fraction * 100)));
      // A failed task may have left parallel requests running.
      return task({ signal: controller.signal, onProgress }).finally(() => controller.abort());
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    percent: mutation.isPending ? percent : null,
    error: mutation.error,
    run: mutation.mutate,
    reset: () => {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
