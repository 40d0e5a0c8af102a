import { Component, type ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { Signpost } from './Signpost';

interface Props {
  onRetry(): void;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? <Apology onRetry={this.props.onRetry} /> : this.props.children;
  }
}

function Apology({ onRetry }: Pick<Props, 'onRetry'>): ReactNode {
  const { t } = useWording();
  return (
    <Signpost
      icon="alert-circle-outline"
      tone="warning"
      title={t('common.crashed')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
