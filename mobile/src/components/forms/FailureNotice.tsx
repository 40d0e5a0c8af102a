import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { asFailure } from '../../store/api';
import type { Failure } from '../../types/failure';
import { Notice } from '../ui/Notice';

/** Why a mutation failed, beside the button that tries it again. */
export function FailureNotice({ error }: { error?: Failure | SerializedError }): ReactNode {
  const { failureText } = useWording();
  return error && <Notice tone="danger" text={failureText(asFailure(error))} />;
}
