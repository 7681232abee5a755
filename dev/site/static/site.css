@font-face {
  font-family: Figtree;
  src: url(/fonts/Figtree_400Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url(/fonts/Figtree_600SemiBold.ttf);
  font-display: swap;
}
:root {
  color-scheme: light dark;
  --ground: #fff;
  --text: #17151f;
  --soft: #615d70;
  --rule: #e7e5ee;
  --brand: #c23f1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0e0d14;
    --text: #f4f2fa;
    --soft: #a7a3b8;
    --rule: #292736;
    --brand: #ff8a66;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    16px/1.5 Figtree,
    sans-serif;
}
a {
  color: inherit;
  text-decoration: none;
}
h1,
h2,
.brand {
  font-family: 'Iowan Old Style', Palatino, P052, Georgia, serif;
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.12;
}
h1 {
  font-size: clamp(28px, 6vw, 48px);
}
h2 {
  margin-bottom: 14px;
  font-size: 21px;
}
header,
main,
footer {
  max-width: 960px;
  margin: auto;
}
header,
nav,
.brand {
  display: flex;
  align-items: center;
}
header {
  height: 52px;
  justify-content: space-between;
  padding: 0 8px 0 18px;
}
.brand {
  gap: 8px;
  font-size: 19px;
}
.brand img {
  width: 24px;
}
nav a {
  padding: 12px 10px;
  color: var(--soft);
  font-size: 14px;
  font-weight: 600;
}
section {
  padding: 22px 18px 8px;
}
footer {
  margin-top: 24px;
  padding: 22px 18px 88px;
  border-top: 1px solid var(--rule);
  color: var(--soft);
  font-size: 13px;
}
.hero {
  position: relative;
  display: block;
  color: #fff;
}
.hero img {
  display: block;
  width: 100%;
  height: clamp(330px, 50vw, 460px);
  object-fit: cover;
  object-position: 30%;
}
.hero div {
  position: absolute;
  inset: auto 0 0;
  padding: 64px 18px 22px;
  background: linear-gradient(transparent, #1a0e20e0);
}
.hero .eyebrow {
  color: #ffd9ad;
}
.hero .button {
  margin-top: 14px;
  background: #fff;
  color: #17151f;
}
.eyebrow {
  margin-bottom: 6px;
  color: var(--brand);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.button {
  display: inline-block;
  padding: 11px 22px;
  border: 0;
  border-radius: 6px;
  background: var(--text);
  color: var(--ground);
  font:
    600 15px/22px Figtree,
    sans-serif;
  text-align: center;
  cursor: pointer;
}
.button.quiet {
  background: var(--rule);
  color: var(--text);
}
.actions {
  display: grid;
  gap: 10px;
  max-width: 360px;
  margin-top: 18px;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(130px, 24vw, 210px), 1fr));
  gap: 20px 12px;
}
.card img {
  display: block;
  width: 100%;
  aspect-ratio: 16/9;
  border-radius: 6px;
}
.card h3 {
  margin-top: 8px;
  font-size: 15px;
  font-weight: 600;
  line-height: 1.25;
}
.card:active,
.button:active {
  opacity: 0.7;
}
.details {
  color: var(--soft);
  font-size: 13px;
}
.about .details {
  margin: 6px 0 12px;
}
.about p {
  max-width: 62ch;
}
.live,
.episode b {
  color: var(--brand);
  font-weight: 600;
}
.episode {
  padding: 10px 18px 16px;
}
.episode b {
  margin-right: 6px;
}
.screen :is(video, iframe, img, .cover) {
  display: block;
  width: 100%;
  aspect-ratio: 16/9;
  padding: 0;
  border: 0;
  background: #000;
}
body > .screen {
  position: fixed;
  inset: 0;
}
.cover {
  position: relative;
  cursor: pointer;
}
.play,
.play::after {
  position: absolute;
  inset: 0;
  margin: auto;
}
.play {
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 6px 24px #0006;
}
.play::after {
  background: #17151f;
  clip-path: polygon(40% 32%, 70% 50%, 40% 68%);
  content: '';
}
.about h1 + p {
  margin-top: 8px;
}
