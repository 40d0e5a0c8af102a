import type { SerializedError } from '@reduxjs/toolkit';
import { useState } from 'react';
import { isRefusal } from '../services/http';
import { asFailure } from '../store/api';
import type { Failure } from '../types/failure';
import { useToast } from './use-toast';

export interface Attempt {
  act(): Promise<{ error?: Failure | SerializedError }>;
  /** What to say when it worked. */
  done: string;
}

interface Attempting {
  start(): void;
  busy: boolean;
  /** Why there was no answer, when trying again may help. */
  failure?: Failure;
}

/** For a dialog's button. The server's yes or no is a toast, since either can remove the dialog. */
export function useAttempt({ act, done }: Attempt, onAnswered: () => void): Attempting {
  const { say, sayFailure } = useToast();
  const [state, setState] = useState<Omit<Attempting, 'start'>>({ busy: false });

  async function attempt(): Promise<void> {
    setState({ busy: true });
    const { error } = await act();
    const failure = error && asFailure(error);
    if (failure && !isRefusal(failure)) return setState({ busy: false, failure });
    setState({ busy: false });
    if (failure) sayFailure(failure);
    else say(done);
    onAnswered();
  }

  return { ...state, start: () => void attempt() };
}
