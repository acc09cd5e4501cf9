import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { MessageScreen } from './MessageScreen';

interface ErrorBoundaryProps {
  /** Omitted for a tab, where the tab bar leads away. */
  onGoBack?(): void;
  children: ReactNode;
}

/** Replaces a screen that throws while rendering with a way to retry or leave it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { onGoBack, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <MessageScreen>
        <EmptyState
          icon={CircleAlert}
          title="This screen ran into a problem"
          hint="Your tracked time is safe, and a running timer keeps running."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        >
          {onGoBack && <Button label="Go back" variant="link" onPress={onGoBack} />}
        </EmptyState>
      </MessageScreen>
    );
  }
}
