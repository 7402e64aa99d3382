import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { MessageView } from './MessageView';
import { ScreenContainer } from './ScreenContainer';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenContainer>
        <MessageView
          icon="bandage-outline"
          title="Something went wrong"
          message="Your donations and settings are safe on this phone."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </MessageView>
      </ScreenContainer>
    );
  }
}
