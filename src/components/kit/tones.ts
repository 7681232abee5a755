import { useColors } from '../../theme/context';
import type { ColorName } from '../../theme/tokens';

const tones = {
  primary: { fill: 'accent', ink: 'onAccent' },
  soft: { fill: 'accentSoft', ink: 'accent' },
  quiet: { fill: 'well', ink: 'ink' },
  raised: { fill: 'card', ink: 'ink' },
  danger: { fill: 'danger', ink: 'onAccent' },
  bar: { fill: 'barAccent', ink: 'onBarAccent' },
  link: { fill: null, ink: 'accent' },
  plain: { fill: null, ink: 'ink' },
  muted: { fill: null, ink: 'inkMuted' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

export type Tone = keyof typeof tones;

export function useTone(tone: Tone) {
  const colors = useColors();
  const { fill, ink } = tones[tone];
  return { ink, backgroundColor: fill ? colors[fill] : 'transparent' };
}
