import { useState, type ReactNode } from 'react';
import { useAttempt, type Attempt } from '../../hooks/use-attempt';
import { FailureNotice } from '../forms/FailureNotice';
import { Button, type ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface Props extends Pick<ButtonProps, 'label' | 'kind'>, Attempt {
  question: string;
  caution: string;
  yes: string;
}

/** For a step with money that cannot be undone. A failure keeps the question open. */
export function AskFirstButton({ question, caution, yes, act, done, ...button }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const { start, busy, failure } = useAttempt({ act, done }, close);

  return (
    <>
      <Button {...button} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          visible
          title={question}
          message={caution}
          confirm={{ label: yes, busy, onPress: start }}
          onClose={close}
        >
          <FailureNotice error={failure} />
        </Dialog>
      )}
    </>
  );
}
