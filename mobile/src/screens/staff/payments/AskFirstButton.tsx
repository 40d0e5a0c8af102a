import { useState, type ReactNode } from 'react';
import { FailureNotice } from '../../../components/forms/FailureNotice';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { useAttempt, type Attempt } from '../../../hooks/use-attempt';
import { useJustOpened } from './use-just-opened';

interface Props extends Pick<ButtonProps, 'label' | 'kind'>, Attempt {
  question: string;
  caution: string;
  yes: string;
}

/** For a step with money that cannot be undone. A failure keeps the question open. */
export function AskFirstButton({ question, caution, yes, act, done, ...button }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const disabled = useJustOpened(isAsking);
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
          confirm={{ label: yes, busy, disabled, onPress: start }}
          onClose={close}
        >
          <FailureNotice error={failure} />
        </Dialog>
      )}
    </>
  );
}
