import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { MessageCard } from './MessageCard';
import { Screen } from './Screen';

interface Props {
  onReset: () => void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Replaces its children after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  clearError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen footer={<Button label="Back to Home" onPress={this.clearError} />}>
        <MessageCard
          icon="warning"
          color="low"
          title="Something went wrong"
          body="Your tests are still saved, and a running timer is still counting."
        />
      </Screen>
    );
  }
}
