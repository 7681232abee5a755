import { link, type Remote } from './link';

/** Links a page to the dev host. */
export async function dial<Theirs>(url: URL, ours: object, onClose: (reason: string) => void): Promise<Remote<Theirs>> {
  const socket = new WebSocket(url.href.replace(/^http/, 'ws'));
  socket.addEventListener('close', ({ reason }) => onClose(reason || 'The dev host has stopped. Run npm run dev.'));
  await new Promise((resolve) => socket.addEventListener('open', resolve));
  return link<Theirs>(socket, ours);
}
