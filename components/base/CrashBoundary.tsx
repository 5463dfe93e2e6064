import { t } from '@lingui/core/macro';
import { Component, type PropsWithChildren } from 'react';

import { sentences } from '@/utils/text';
import { explainFailure } from '@/wording/failures';

import { EmptyState } from './EmptyState';

type Props = PropsWithChildren<{ resetBy?: string }>;

/** Shows a way back when rendering fails. Trying again, or a change of `resetBy`, mounts its children afresh. */
export class CrashBoundary extends Component<Props, { cause: string | null }> {
  override state: { cause: string | null } = { cause: null };

  static getDerivedStateFromError(error: unknown) {
    return { cause: explainFailure(error) };
  }

  override componentDidUpdate({ resetBy }: Props) {
    if (resetBy !== this.props.resetBy && this.state.cause !== null) this.setState({ cause: null });
  }

  override render() {
    if (this.state.cause === null) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t`Something went wrong`}
        text={sentences(t`Everything you saved is safe.`, this.state.cause)}
        action={{ label: t`Try again`, onPress: () => this.setState({ cause: null }) }}
      />
    );
  }
}
