@font-face {
  font-family: Figtree;
  src: url('/stage/assets/fonts/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('/stage/assets/fonts/Figtree_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color-scheme: light dark;
  color: var(--ink);
  background: var(--well);
  font:
    14px/1.35 Figtree,
    sans-serif;
}
main {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 24px 32px;
}
h1,
h2,
strong {
  font-weight: 600;
}

.room {
  display: grid;
  flex: 0 1 820px;
  gap: 16px;
  min-width: 0;
}
.room > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
h1 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 21px;
}
h1::before {
  content: '';
  width: 36px;
  height: 36px;
  background: var(--accent);
  mask: url('/stage/assets/mark.svg') center / contain;
}

.panels {
  columns: 340px;
  column-gap: 12px;
}
.panel {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}
.panel h2,
.panel p {
  color: var(--inkMuted);
  font-size: 13px;
  overflow-wrap: anywhere;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row > span:first-child {
  margin-right: auto;
}

button {
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 999px;
  color: inherit;
  background: var(--well);
  font:
    600 13px Figtree,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}
button:hover:enabled {
  color: var(--accent);
}
button:active {
  opacity: 0.6;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: var(--well);
}
.choice label {
  position: relative;
  padding: 5px 11px;
  border-radius: 999px;
  color: var(--inkMuted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.choice label:has(:checked) {
  color: var(--onAccent);
  background: var(--accent);
}
header .choice {
  background: var(--card);
}
header .choice label {
  padding: 8px 16px;
  font-size: 14px;
}

@media (width < 860px) {
  main {
    flex-direction: column;
    align-items: center;
  }
  .room {
    flex: none;
    width: 100%;
  }
}

@media (width < 560px) {
  main {
    padding: 0;
  }
  .room {
    display: none;
  }
}
