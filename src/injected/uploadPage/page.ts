import type { UploadPageTexts } from '../../shared/uploads';

export const texts = JSON.parse(document.body.dataset.texts ?? '') as UploadPageTexts;

export const fill = (text: string, values: Record<string, string | number>) =>
  text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));

export function find<Found extends HTMLElement>(selector: string, within: ParentNode = document): Found {
  const found = within.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}
