import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../utils/theme';
import { ErrorState } from './ErrorState';

/** Offers a restart after a render error. React has no hook for this, so it is a class. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={[layout.content, styles.fallback]}>
        <ErrorState
          title="This screen stopped working"
          message="Your saved notes and documents are still on this device."
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
