import { mapValues } from 'es-toolkit/object/mapValues';
import type { UploadPageColors } from '../../ports/transferServer';

const OUTLINES = {
  wifi: 'M3 9.5a13.5 13.5 0 0 1 18 0M6.2 13a8.8 8.8 0 0 1 11.6 0M9.4 16.4a4 4 0 0 1 5.2 0M12 19.3v.1',
  phone:
    'M9 2.5h6A2.5 2.5 0 0 1 17.5 5v14a2.5 2.5 0 0 1-2.5 2.5H9A2.5 2.5 0 0 1 6.5 19V5A2.5 2.5 0 0 1 9 2.5zM11 18.3h2',
  upload: 'M12 15V4M7.5 8.5 12 4l4.5 4.5M4 14v3a3 3 0 0 0 3 3h10a3 3 0 0 0 3-3v-3',
  video: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM10.2 9.3v5.4l4.6-2.7z',
  audio: 'M9 17.5V6l10-2v11.5M9 17.5a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0zM19 15.5a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0z',
  image: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3 16l5-5 8 8M13 16l3-3 5 4M16 9v.1',
  other: 'M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9zM13 3v6h6',
  done: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0zM8 12.3l2.8 2.8L16 9.3',
};

export const icons = mapValues(
  OUTLINES,
  (outline, name) => `<svg class="${name}" viewBox="0 0 24 24" aria-hidden="true"><path d="${outline}"/></svg>`,
);

export const brandMark = ({ accent, onAccent }: UploadPageColors) => `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="-18 -15 136 136" fill="${onAccent}">
  <rect x="-18" y="-15" width="136" height="136" rx="32" fill="${accent}"/>
  <path d="M26 36.3a52 52 0 0 1 48 0M18.7 22.1a68 68 0 0 1 62.6 0" fill="none" stroke="${onAccent}" stroke-width="7.5" stroke-linecap="round"/>
  <path d="M18 56.7C22 46.5 35 42 50 42s28 4.5 32 14.7A11.5 11.5 0 0 0 72.5 68v3.5h-45V68A11.5 11.5 0 0 0 18 56.7zM44.5 51.2v12.1q0 2.6 2.2 1.3l10-6.05q2.1-1.3 0-2.6l-10-6.05q-2.2-1.3-2.2 1.3z" fill-rule="evenodd"/>
  <path d="M8 68a8 8 0 0 1 16 0v4a3 3 0 0 0 3 3h46a3 3 0 0 0 3-3v-4a8 8 0 0 1 16 0v11a9 9 0 0 1-9 9v2.5a3.5 3.5 0 0 1-7 0V88H24v2.5a3.5 3.5 0 0 1-7 0V88a9 9 0 0 1-9-9z"/>
</svg>`;
