/**
 * Runs `script` in each codec page that opens from now on, ahead of the page's own. It is written
 * into the page, because a sandboxed frame may start before Playwright's init scripts reach it.
 */
export const beforeCodec = (page, script) =>
  page.evaluate(first => {
    const { set } = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'srcdoc');
    Object.defineProperty(HTMLIFrameElement.prototype, 'srcdoc', {
      set(html) {
        set.call(this, html.replace('<script>', `<script>${first};`));
      },
    });
  }, script);
