import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { loadSkia } from './loadSkia';

loadSkia().then(async () => {
  const { default: App } = await import('../App');
  createRoot(document.getElementById('root')!).render(createElement(App));
});
