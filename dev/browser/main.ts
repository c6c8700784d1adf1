import { createRoot } from 'react-dom/client';

/** The frame shows this page again with `?frame=off` in an iframe, which gives the app a phone's viewport. */
async function renderPage(): Promise<void> {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with the id root');
  }
  const isDevice = new URLSearchParams(location.search).get('frame') === 'off';
  document.documentElement.className = isDevice ? 'device' : 'frame';
  const { createPage } = isDevice
    ? await import('./device/create-page')
    : await import('./frame/create-page');
  createRoot(container).render(await createPage());
}

void renderPage();
