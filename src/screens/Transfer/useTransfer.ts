import { useEffect, useRef, useState } from 'react';
import type { Message } from '../../formatting/text';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import type { TaskMonitor } from '../../store/transfer/runTask';
import type { AppThunk } from '../../store/types';
import { isFailure, type Failure, type FailureReason } from '../../transfer/failures';

type TransferStatus =
  | { kind: 'idle' }
  | { kind: 'running'; label: string; fraction: number; isCancellable: boolean }
  | { kind: 'failed'; reason: FailureReason; retry?: () => void }
  | { kind: 'completed'; message: Message };

/** Work that leaves the stored data unchanged, and so can be cancelled. */
interface FileStep<Result> {
  label: string;
  createThunk: (monitor: TaskMonitor) => AppThunk<Promise<Result | Failure>>;
  onResult: (result: Result) => void;
}

/** A change to the stored data. It cannot be cancelled, and its thunk resolves to its success. */
interface StorageStep {
  label: string;
  createThunk: (onProgress: TaskMonitor['onProgress']) => AppThunk<Promise<boolean>>;
  successMessage: Message;
  failureReason: FailureReason;
}

export interface Transfer {
  status: TransferStatus;
  runFileStep<Result extends object>(step: FileStep<Result>): void;
  runStorageStep(step: StorageStep): void;
  completeTransfer(message: Message): void;
  cancelTransfer(): void;
}

/** Holds the status of the one transfer that a screen runs. Unmounting cancels a file step. */
export function useTransfer(): Transfer {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [status, setStatus] = useState<TransferStatus>({ kind: 'idle' });
  const activeMonitor = useRef<TaskMonitor | null>(null);

  useEffect(
    () => () => {
      activeMonitor.current = null;
    },
    [],
  );

  function startProgress(label: string, isCancellable: boolean): TaskMonitor['onProgress'] {
    const onProgress = (fraction: number): void =>
      setStatus({ kind: 'running', label, fraction, isCancellable });
    onProgress(0);
    return onProgress;
  }

  function completeTransfer(message: Message): void {
    haptics.playSuccess();
    setStatus({ kind: 'completed', message });
  }

  function failTransfer(reason: FailureReason, retry?: () => void): void {
    activeMonitor.current = null;
    if (reason !== 'cancelled') haptics.playWarning();
    setStatus({ kind: 'failed', reason, retry });
  }

  function runFileStep<Result extends object>(step: FileStep<Result>): void {
    const monitor: TaskMonitor = {
      onProgress: startProgress(step.label, true),
      isCancelled: () => activeMonitor.current !== monitor,
    };
    activeMonitor.current = monitor;
    void dispatch(step.createThunk(monitor)).then((result) => {
      if (isFailure(result)) {
        // After a cancellation, the status may already belong to a later step.
        if (!monitor.isCancelled()) failTransfer(result.failure);
      } else {
        setStatus({ kind: 'idle' });
        step.onResult(result);
      }
    });
  }

  function runStorageStep(step: StorageStep): void {
    void dispatch(step.createThunk(startProgress(step.label, false))).then((isSaved) => {
      if (isSaved) completeTransfer(step.successMessage);
      else failTransfer(step.failureReason, () => runStorageStep(step));
    });
  }

  return {
    status,
    runFileStep,
    runStorageStep,
    completeTransfer,
    cancelTransfer: () => failTransfer('cancelled'),
  };
}
