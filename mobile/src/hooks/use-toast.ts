import type { SerializedError } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { asFailure } from '../store/api';
import { useAppDispatch } from '../store/store';
import { toastShown } from '../store/toast';
import type { Failure } from '../types/failure';

interface Toaster {
  say(text: string): void;
  sayFailure(error: Failure | SerializedError): void;
}

export function useToast(): Toaster {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      say: (text) => dispatch(toastShown({ text })),
      sayFailure: (error) => dispatch(toastShown({ failure: asFailure(error) })),
    }),
    [dispatch],
  );
}
