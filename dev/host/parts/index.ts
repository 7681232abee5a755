import type { HostContext } from '../part';
import { fetchPart } from './fetch';
import { lanPart } from './lan';
import { pagesPart } from './pages';
import { phonePart } from './phone';
import { setupPart } from './setup';
import { tvsPart } from './tvs';
import { filesPart } from './files';
import { mediaPart } from './media';
import { capturePart } from './capture';
import { transferPart } from './transfer';

export function createParts(context: HostContext) {
  return {
    fetch: fetchPart(context),
    lan: lanPart(context),
    pages: pagesPart(context),
    phone: phonePart(context),
    setup: setupPart(context),
    tvs: tvsPart(context),
    files: filesPart(context),
    media: mediaPart(context),
    capture: capturePart(context),
    transfer: transferPart(context),
  };
}

type Parts = ReturnType<typeof createParts>;

type Side<Name extends string> = {
  [Area in keyof Parts]: Parts[Area] extends Record<Name, infer Offer>
    ? Offer extends (signal: AbortSignal) => infer Made
      ? Made
      : Offer
    : never;
};

export type AppSide = Side<'forApp'>;
export type StageSide = Side<'forStage'>;
export type HostControls = Side<'controls'>;
