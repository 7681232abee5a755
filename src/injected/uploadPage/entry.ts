import { noop } from 'es-toolkit/function/noop';
import type { UploadProblem } from '../../shared/uploads';
import { find, texts } from './page';
import { enter, Problem, reasonOf } from './phone';

const form = find('#entry');
const field = find<HTMLInputElement>('#code');
const button = find<HTMLButtonElement>('#connect');
let entering: Promise<void> | null = null;
let onEntered = noop;

function showProblem(problem?: UploadProblem) {
  find('#entry-problem').textContent = problem ? texts.problems[problem] : '';
  field.setAttribute('aria-invalid', String(problem === 'wrongCode' || problem === 'shortCode'));
}

function showForm(isShown: boolean) {
  form.hidden = !isShown;
  find('#drop').hidden = isShown;
  (isShown ? field : find('#choose')).focus();
}

async function submit() {
  // The phone shows "482 907", and some keyboards type full-width digits.
  const code = field.value.normalize('NFKC').replace(/\D/g, '');
  button.disabled = true;
  try {
    if (code.length !== 6) throw new Problem('shortCode');
    await enter(code);
    field.value = '';
    entering = null;
    showForm(false);
    onEntered();
  } catch (error) {
    showProblem(reasonOf(error));
    field.select();
  } finally {
    button.disabled = false;
  }
}

field.oninput = () => showProblem();
form.onsubmit = (event) => {
  event.preventDefault();
  void submit();
};

export function askForCode(problem?: UploadProblem) {
  if (entering) return;
  entering = new Promise((resolve) => (onEntered = resolve));
  showProblem(problem);
  showForm(true);
}

/** Resolves once the phone has accepted a code. */
export const entered = async () => entering;
