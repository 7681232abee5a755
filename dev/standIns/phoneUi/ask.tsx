import { showOverlay } from './overlay';

/** A system prompt with a button for each answer. */
export function ask<Answer>(question: string, answers: Record<string, Answer>): Promise<Answer> {
  return new Promise((resolve) => {
    function choose(answer: Answer) {
      hide();
      resolve(answer);
    }
    const hide = showOverlay(
      'prompt',
      question,
      <>
        <h1>{question}</h1>
        {Object.entries(answers).map(([label, answer]) => (
          <button key={label} onClick={() => choose(answer)}>
            {label}
          </button>
        ))}
      </>,
    );
  });
}
