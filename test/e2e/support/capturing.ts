import { button } from './watching';

/** Starts a memo from Voice Memos, and has the microphone hear this much at once. */
export async function speak({ page, host }, seconds) {
  await button(page, 'Record').click();
  await page.getByRole('status').filter({ hasText: 'Recording' }).waitFor();
  host.controls.capture.skipAhead(seconds);
}

export async function startFilming(page) {
  await button(page, 'Camera').click();
  await page.getByRole('radio', { name: 'Video' }).click();
  await button(page, 'Start recording').click();
  await page.getByRole('timer').filter({ hasNotText: '00:00' }).waitFor();
}

export const memoRows = (page) => page.getByRole('button', { name: /^(Play|Pause): / });
