import prettyBytes from 'pretty-bytes';
import type { UploadProblem } from '../../shared/uploads';
import { fill, find, texts } from './page';

type RowState = 'waiting' | 'sending' | 'saved' | 'failed' | 'cancelled';

const tally = { done: 0, total: 0 };

function count(what: keyof typeof tally) {
  tally[what]++;
  find('#summary').textContent = fill(texts.summary, tally);
}

/** Adds a file to the list, and gives the means to show how it is getting on. */
export function addRow(file: File) {
  const row = find('li', document.importNode(find<HTMLTemplateElement>('#row').content, true));
  const [name, detail, button] = [find('.name', row), find('.detail', row), find('.action', row)];
  const bar = find<HTMLProgressElement>('progress', row);
  const size = prettyBytes(file.size);
  row.dataset.kind = /^(video|audio|image)\//.exec(file.type)?.[1] ?? 'other';
  name.textContent = name.title = file.name;
  bar.setAttribute('aria-label', file.name);
  find('#rows').append(row);
  find('#uploads').hidden = false;
  count('total');

  function show(state: RowState, text: string) {
    row.dataset.state = state;
    detail.setAttribute('aria-live', state === 'failed' ? 'polite' : 'off');
    detail.textContent = state === 'sending' ? text : `${size} · ${text}`;
  }

  function offer(label: string, action: (() => void) | null) {
    button.hidden = !action;
    button.textContent = label;
    button.setAttribute('aria-label', `${label} ${file.name}`);
    button.onclick = action;
  }

  return {
    waiting(cancel: () => void) {
      show('waiting', texts.waiting);
      offer(texts.cancel, cancel);
    },
    sending(share: number) {
      bar.value = share;
      const done = prettyBytes(Math.round(share * file.size));
      show('sending', share < 1 ? fill(texts.progress, { done, total: size }) : texts.saving);
    },
    saved(savedName: string) {
      show(
        'saved',
        savedName.normalize() === file.name.normalize() ? texts.saved : fill(texts.savedAs, { name: savedName }),
      );
      button.hidden = true;
      count('done');
    },
    failed(problem: UploadProblem, retry: (() => void) | null) {
      show(problem === 'cancelled' ? 'cancelled' : 'failed', texts.problems[problem]);
      offer(texts.retry, retry);
    },
  };
}
