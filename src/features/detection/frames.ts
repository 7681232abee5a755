import { limits } from '../../injected/detector/messages';
import type { Evidence } from './reading/clue';
import type { FrameEvidence } from './reading/frameEvidence';
import { describe } from './reading/markup';

/** The latest word from each frame of the page. */
export interface Frames {
  top?: FrameEvidence;
  below: FrameEvidence[];
}

const MAX_CLUES = 500;

const hasVideo = ({ clues, players, report }: FrameEvidence) =>
  clues.length + players.length > 0 || report.hasPlayButton;

export function withReport({ top, below }: Frames, frame: FrameEvidence): Frames {
  const newTop = frame.report.isTop ? frame : top;
  const isNew = !frame.report.isTop && !below.some(({ report }) => report.frame === frame.report.frame);
  const all = isNew ? [...below, frame] : below.map((one) => (one.report.frame === frame.report.frame ? frame : one));
  const { startedAt = 0, closedFrames = [] } = newTop?.report ?? {};
  // A frame older than the top one was part of the previous page.
  const alive = all.filter(({ report }) => report.startedAt >= startedAt && !closedFrames.includes(report.frame));
  return { top: newTop, below: alive.filter(hasVideo).slice(0, limits.frames) };
}

export function mergeFrames({ top, below }: Frames): Evidence {
  const frames = top ? [top, ...below] : below;
  const embeds = frames.flatMap(({ report }) => report.embeds);
  const embedOf = ({ report, setting }: FrameEvidence) => {
    const embed = embeds.find(({ url }) => url === report.address);
    return [setting, embed ? describe(embed) : {}] as const;
  };
  // Frames report in the order that they load, which is not their order on the page.
  const placeOf = ({ report }: FrameEvidence) =>
    report.isTop ? -1 : embeds.findIndex(({ url }) => url === report.address) + 1 || embeds.length + 1;
  const inOrder = [...frames].sort((one, other) => placeOf(one) - placeOf(other));
  return {
    clues: inOrder.flatMap(({ clues }) => clues).slice(0, MAX_CLUES),
    players: inOrder.flatMap(({ players }) => players).slice(0, limits.players * 2),
    top: top?.setting ?? { isTop: true },
    embeds: new Map(below.map(embedOf)),
    hasPlayButton: frames.some(({ report }) => report.hasPlayButton),
    screenWidth: top?.report.width ?? 0,
  };
}
