.phone {
  position: sticky;
  top: 24px;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 410px;
  height: clamp(600px, 100vh - 48px, 880px);
  overflow: hidden;
  border: 10px solid var(--theatre);
  border-radius: 52px;
  color: var(--ink);
  background: var(--canvas);
  box-shadow:
    0 0 0 2px #4a4138,
    0 20px 50px #0004;
}
.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
  color-scheme: light dark;
}
.status-bar {
  display: grid;
  grid-template-columns: 1fr 104px 1fr;
  place-items: center;
  height: 42px;
  font-size: 15px;
  font-weight: 600;
}
.island {
  width: 100%;
  height: 26px;
  border-radius: 13px;
  background: var(--theatre);
}
.home-bar {
  display: grid;
  place-items: center;
  height: 20px;
  background: var(--card);
}
.home-bar::after {
  content: '';
  width: 130px;
  height: 5px;
  border-radius: 3px;
  background: var(--ink);
}

.tv {
  justify-self: center;
  width: min(100%, max(480px, (100vh - 490px) * 16 / 9));
}
.tv::after {
  content: '';
  display: block;
  width: 30%;
  height: 8px;
  margin: auto;
  border-radius: 0 0 8px 8px;
  background: #4a4138;
}
.tv-screen {
  position: relative;
  overflow: hidden;
  aspect-ratio: 16 / 9;
  box-sizing: content-box;
  border: 8px solid var(--theatre);
  border-radius: 12px;
  color: var(--onBar);
  background: var(--theatre);
  box-shadow:
    0 0 0 2px #4a4138,
    0 16px 40px #0003;
}
.tv-screen > :is(video, img, .tv-card) {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.tv-card {
  display: grid;
  place-content: center;
  gap: 6px;
  padding: 32px;
  background: radial-gradient(90% 80% at 50% 115%, #a34c0a99, transparent), #14110d;
  text-align: center;
  overflow-wrap: anywhere;
}
.tv-card strong {
  font-size: 30px;
}
.tv-card span {
  color: var(--onBarMuted);
  font-size: 16px;
}
.tv-caption {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  gap: 16px;
  padding: 28px 16px 12px;
  background: linear-gradient(transparent, #000c);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.tv-caption strong {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

@media (width < 860px) {
  .phone {
    position: static;
  }
}

@media (width < 560px) {
  .phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .status-bar,
  .home-bar {
    display: none;
  }
}
