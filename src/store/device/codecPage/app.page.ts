// The app, as a script in the codec page sees it.

const { ReactNativeWebView: app } = window as {
  ReactNativeWebView?: { postMessage(text: string): void };
};

export const say = (text: string) => (app ? app.postMessage(text) : parent.postMessage(text, '*'));

/** Android sends to the document and iOS to the window. Capturing hears both. */
export const listen = (hear: (message: string) => void) =>
  addEventListener('message', ({ data }) => hear(String(data)), true);
