import { createRoot } from 'react-dom/client';
import type { PreviewPhone } from '../preview/createPreviewPhone';
import { DevPanel } from './DevPanel';

/** Adds the phone's frame and an empty panel. The page inside the frame renders the panel's content. */
export function showPanelLayout(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Phone';
  frame.src = location.href;
  const panel = document.createElement('aside');
  panel.ariaLabel = 'Dev panel';
  document.body.className = 'panel-layout';
  document.body.append(frame, panel);
}

/** Does nothing at phone width, where the page is not in a frame. */
export function mountDevPanel(phone: PreviewPhone): void {
  const panel = window.frameElement?.nextElementSibling;
  if (panel) {
    // A new container replaces that of the frame's previous load.
    const container = panel.ownerDocument.createElement('div');
    container.style.display = 'contents';
    panel.replaceChildren(container);
    createRoot(container).render(<DevPanel phone={phone} />);
  }
}
