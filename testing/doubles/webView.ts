import { Component } from 'react';
import type { WebViewProps } from 'react-native-webview';

/** Those that are mounted. */
export const webViews = new Set<WebView>();

/** Runs no page: a test plays the page through its props. The real one is run in the browser tests. */
export class WebView extends Component<WebViewProps> {
  readonly heard: string[] = [];

  postMessage(message: string): void {
    this.heard.push(message);
  }

  componentDidMount(): void {
    webViews.add(this);
  }

  componentWillUnmount(): void {
    webViews.delete(this);
  }

  render() {
    return null;
  }
}
