import { t } from 'i18next';
import type { Failure } from './state';

/** What went wrong and what to do about it, in a viewer's words. */
export function explainFailure({ step, code, cause }: Failure, tv: string): { title: string; advice: string } {
  const say = (topic: `cause.${NonNullable<Failure['cause']>}` | `code.${Failure['code']}` | 'lost') => ({
    title: t(`casting.${topic}.title`, { tv }),
    advice: t(`casting.${topic}.advice`, { tv }),
  });

  if (cause) return say(`cause.${cause}`);
  if (step === 'follow') return say(code === 'noWifi' ? 'code.noWifi' : 'lost');
  if (code !== 'refused' || step === 'connect' || step === 'load') return say(`code.${code}`);
  return { title: t(`casting.refused.${step}`, { tv }), advice: t('casting.refused.advice') };
}
