import type { UploadPageColors, UploadPageLook } from '../../ports/transferServer';

const FONT_FACES = `
@font-face { font-family: Figtree; src: url(/regular.ttf); font-display: swap }
@font-face { font-family: Figtree; src: url(/bold.ttf); font-display: swap; font-weight: 700 }`;

const variables = (colors: UploadPageColors) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value}`)
    .join(';');

export const pageStyle = ({ colors, fontUris }: UploadPageLook) => `${fontUris ? FONT_FACES : ''}
:root { color-scheme: light dark; ${variables(colors.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(colors.dark)} } }

* { box-sizing: border-box; margin: 0 }
[hidden] { display: none !important }
::selection { background: var(--accent); color: var(--onAccent) }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
body { max-width: 676px; margin: auto; padding: 0 18px; background: var(--canvas); color: var(--ink) }
body { font: 1rem/1.45 Figtree, system-ui, sans-serif; font-variant-numeric: tabular-nums }
svg { width: 22px; flex: none; fill: none; stroke: currentColor; stroke-width: 1.8 }
svg { stroke-linecap: round; stroke-linejoin: round }

header, header span, .heading, li { display: flex; align-items: center; gap: 12px }
header { flex-wrap: wrap; gap: 10px; padding: clamp(18px, 6vh, 56px) 0 24px }
header img { width: 36px; height: 36px }
header b { flex: 1; font-size: 1.3rem }
header span { gap: 6px; padding: 8px 14px; border-radius: 999px; background: var(--accentSoft); color: var(--accent) }
header span, label, .action { font-size: .875rem; font-weight: 700 }
header svg { width: 18px }
footer { padding: 24px 0 40px; color: var(--inkMuted); font-size: .8125rem; text-align: center }

button { min-height: 44px; padding: 0 16px; border: 0; border-radius: 12px; font-family: inherit; cursor: pointer }
button:hover { opacity: .9 }
button:active, button:disabled { opacity: .6 }
.main { min-height: 50px; background: var(--accent); color: var(--onAccent); font-size: 1rem; font-weight: 700 }
.main, #code, label { width: min(100%, 280px) }

.panel { display: grid; justify-items: center; padding: 36px 24px; text-align: center }
.panel, ul { border: 1px solid var(--line); border-radius: 24px; background: var(--card) }
.panel h1 { margin: 16px 0 6px; font-size: 1.625rem; line-height: 1.2 }
.panel p { max-width: 25rem; margin-bottom: 24px; color: var(--inkMuted); text-wrap: balance }
.emblem, .kind { display: grid; flex: none; place-items: center; background: var(--accentSoft); color: var(--accent) }
.emblem { width: 72px; height: 72px; border-radius: 50% }
.emblem svg { width: 34px }
label { margin-bottom: 8px }
#code { padding: 10px 0 10px .2em; border: 1px solid var(--inkMuted); border-radius: 12px; background: var(--well) }
#code { color: inherit; font: inherit; font-size: 1.875rem; font-weight: 700; letter-spacing: .2em; text-align: center }
#code:focus { border-color: transparent; outline-offset: -1px }
#code[aria-invalid=true] { outline: 2px solid var(--danger) }
#entry-problem { min-height: 1.45em; margin: 8px 0; color: var(--danger); font-size: .875rem }
#drop { border: 2px dashed var(--line) }
main:has(li) #drop { padding-block: 8px 24px }
main:has(li) #drop .emblem { display: none }
.dragging #drop { border-color: var(--accent); background: var(--accentSoft) }
.dragging #drop .emblem { background: var(--accent); color: var(--onAccent) }

.heading { justify-content: space-between; margin: 24px 4px 8px; color: var(--inkMuted); font-size: .8125rem }
h2 { font: inherit; letter-spacing: .04em; text-transform: uppercase }
ul { padding: 0; border-radius: 16px }
li { min-height: 76px; padding: 10px 14px }
li + li { border-top: 1px solid var(--line) }
.kind { width: 44px; height: 44px; border-radius: 12px }
.about { display: grid; flex: 1; min-width: 0 }
.name { overflow: hidden; text-align: left; text-overflow: ellipsis; white-space: nowrap }
.detail { color: var(--inkMuted); font-size: .875rem; overflow-wrap: anywhere }
.action { background: var(--well); color: var(--ink) }
.done { width: 26px; margin: 0 6px; color: var(--good) }
progress { width: 100%; height: 6px; margin-top: 5px; border: 0; border-radius: 3px; overflow: hidden }
progress { appearance: none; background: var(--line) }
::-webkit-progress-bar { background: var(--line) }
::-webkit-progress-value { border-radius: 3px; background: var(--accent) }
::-moz-progress-bar { border-radius: 3px; background: var(--accent) }

li svg, progress { display: none }
[data-kind=video] .video, [data-kind=audio] .audio, [data-kind=image] .image, [data-kind=other] .other,
[data-state=sending] progress, [data-state=saved] .done { display: block }
[data-state=failed] .kind { background: var(--dangerSoft) }
[data-state=failed] :is(.kind, .detail) { color: var(--danger) }
@media (max-width: 360px) { header span, .kind { display: none } .panel { padding: 24px 16px } }
@media (prefers-reduced-motion: no-preference) { .panel, .emblem { transition: background .18s, border-color .18s } }
`;
