import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { Unsubscribe } from '../../../src/ports/events';
import './phoneUi.css';

/** Draws over the app as the phone's system would, until the function returned is called. */
export function showOverlay(look: 'prompt' | 'cover' | 'settings', label: string, content: ReactNode): Unsubscribe {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  dialog.className = `phone-ui ${look}`;
  dialog.ariaLabel = label;
  dialog.setAttribute('closedby', 'none');
  root.render(content);
  dialog.showModal();
  return () => {
    root.unmount();
    dialog.close();
    dialog.remove();
  };
}
