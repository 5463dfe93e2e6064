import { Component, type PropsWithChildren } from 'react';

import { Prompt } from './Prompt';

/** Shows a way back when rendering fails. Trying again mounts its children afresh. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Prompt
        icon="alert-circle-outline"
        title="Something went wrong"
        text="Everything you saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
