import pLimit from 'p-limit';
import { MAX_UPLOAD_BYTES } from '../../shared/uploads';
import { askForCode, entered } from './entry';
import { find } from './page';
import { Problem, reasonOf, send } from './phone';
import { addRow } from './row';

const inTurn = pLimit(2);

/** A dropped folder looks like a file until it is read. */
async function checkReadable(file: File) {
  const reader = file.stream().getReader();
  await reader.read().catch(() => Promise.reject(new Problem('unreadable')));
  await reader.cancel();
}

function upload(file: File, row = addRow(file)) {
  if (file.size > MAX_UPLOAD_BYTES) return row.failed('tooLarge', null);
  const cancelling = new AbortController();
  const retry = () => upload(file, row);
  let isWithPhone = false;

  function cancel() {
    cancelling.abort();
    if (!isWithPhone) row.failed('cancelled', retry);
  }

  async function attempt(): Promise<void> {
    await entered();
    if (cancelling.signal.aborted) return;
    isWithPhone = true;
    try {
      await checkReadable(file);
      row.saved((await send(file, cancelling.signal, row.sending)).name);
    } catch (error) {
      const reason = cancelling.signal.aborted ? 'cancelled' : reasonOf(error);
      if (reason !== 'codeNeeded') return row.failed(reason, retry);
      isWithPhone = false;
      row.waiting(cancel);
      askForCode(reason);
      return attempt();
    }
  }

  row.waiting(cancel);
  void inTurn(attempt);
}

const uploadAll = (files?: FileList | null) => [...(files ?? [])].forEach((file) => upload(file));

const picker = find<HTMLInputElement>('#files');
find('#choose').onclick = () => picker.click();
picker.onchange = () => {
  uploadAll(picker.files);
  picker.value = '';
};

for (const type of ['dragover', 'dragleave', 'drop'] as const) {
  addEventListener(type, (event) => {
    event.preventDefault();
    document.body.classList.toggle('dragging', type === 'dragover');
    if (type === 'drop') uploadAll(event.dataTransfer?.files);
  });
}

addEventListener('beforeunload', (event) => {
  if (inTurn.activeCount > 0) event.preventDefault();
});

askForCode();
