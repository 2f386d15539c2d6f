import { createRef, useSyncExternalStore, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { CODEC_PAGE } from './page';
import type { OpenPage, PageEvents } from './port';

/** WebCodecs needs a secure context. Nothing is fetched from here, and the name cannot exist. */
const SOURCE = { html: CODEC_PAGE, baseUrl: 'https://codec.invalid/' };

/** An address that is not on this list would be opened in the system's browser. */
const EVERY_ORIGIN = ['*'];

const isThePage = ({ url }: { url: string }) => url === SOURCE.baseUrl || url === 'about:blank';

interface Page {
  key: number;
  view: RefObject<WebView | null>;
  events: PageEvents;
}

let pages: Page[] = [];
let opened = 0;
const watchers = new Set<() => void>();

function setPages(next: Page[]): void {
  pages = next;
  watchers.forEach(watcher => watcher());
}

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export const openCodecPage: OpenPage = events => {
  const page = { key: ++opened, view: createRef<WebView>(), events };
  setPages([...pages, page]);
  return {
    send: message => page.view.current?.postMessage(message),
    close: () => setPages(pages.filter(other => other !== page)),
  };
};

/** Holds a web view for each open page. It has a size, since one that is off screen may be suspended. */
export function CodecPages(): ReactNode {
  return useSyncExternalStore(watch, () => pages).map(({ key, view, events }) => (
    <View key={key} style={styles.unseen} aria-hidden>
      <WebView
        ref={view}
        source={SOURCE}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={isThePage}
        fraudulentWebsiteWarningEnabled={false}
        onMessage={({ nativeEvent }) => events.onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={events.onGone}
        onRenderProcessGone={events.onGone}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
