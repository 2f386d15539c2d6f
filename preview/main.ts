import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { loadSkia } from './loadSkia';
import { matchTabletSurfaces } from './screenSurfaces';

// A browser follows a tap with a mouse press, which would take the focus from the Text field
// that the tap has just opened.
document.addEventListener('mousedown', event => {
  if (event.target instanceof HTMLCanvasElement) {
    event.preventDefault();
  }
});

void loadSkia().then(async () => {
  matchTabletSurfaces(globalThis.CanvasKit);
  const { default: App } = await import('../App');
  createRoot(document.getElementById('root')!).render(createElement(App));
});
