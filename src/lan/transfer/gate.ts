import { newToken, type Hosting } from '../http/hosting';
import { Refusal } from './refusal';

const MAX_WRONG_CODES = 10;

export type Gate = ReturnType<typeof createGate>;

/** Trades the code on the phone's screen for a pass, which is too long to guess. */
export function createGate(hosting: Hosting, code: string, onLockedOut: () => void) {
  const pass = newToken(hosting);
  let triesLeft = MAX_WRONG_CODES;

  return {
    enter(attempt: string): string {
      if (triesLeft === 0) throw new Refusal('lockedOut');
      if (attempt === code) return pass;
      if (--triesLeft > 0) throw new Refusal('wrongCode');
      onLockedOut();
      throw new Refusal('lockedOut');
    },
    check(authorization: string | undefined) {
      if (authorization !== `Bearer ${pass}`) throw new Refusal('codeNeeded');
    },
  };
}
