import { Component, type ReactNode } from 'react';
import { messageOf } from '../store/lib/errors';
import { logError } from '../store/lib/log';

interface Props {
  /** Takes the children's place once they have thrown. */
  fallback(message: string, tryAgain: () => void): ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { message: string | null }> {
  state = { message: null };

  static getDerivedStateFromError = (error: unknown) => ({ message: messageOf(error) });

  componentDidCatch = logError;

  render() {
    const { message } = this.state;
    return message === null
      ? this.props.children
      : this.props.fallback(message, () => this.setState({ message: null }));
  }
}
