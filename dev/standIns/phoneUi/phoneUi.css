.phone-ui {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  border: 0;
  outline: 0;
  color-scheme: light dark;
  color: CanvasText;
  background: light-dark(#f2f2f7, #1c1c1e);
  font:
    17px/1.3 system-ui,
    sans-serif;
}
.phone-ui h1 {
  margin: 0;
  font: inherit;
  font-weight: 600;
}
.phone-ui button {
  min-height: 46px;
  padding: 0 16px;
  border: 0;
  color: light-dark(#0060df, #66b0ff);
  background: none;
  font: inherit;
  cursor: pointer;
}
.phone-ui button:active {
  opacity: 0.6;
}

.phone-ui.prompt {
  width: 270px;
  padding: 0;
  border-radius: 14px;
  text-align: center;
}
.phone-ui.prompt::backdrop {
  background: #0006;
}
.phone-ui.prompt h1 {
  padding: 20px 16px;
}
.phone-ui.prompt button {
  border-top: 1px solid #8884;
}

.phone-ui:is(.cover, .settings) {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
}
.phone-ui.cover {
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: 32px;
  color: white;
  background: linear-gradient(160deg, #27304f, #5b2e43 60%, #8d4a2a);
  text-align: center;
}
.phone-ui.cover button {
  padding: 0 24px;
  border-radius: 23px;
  color: white;
  background: #fff3;
}

.phone-ui.settings {
  gap: 1px;
  padding: 8px 0;
}
.phone-ui.settings h1 {
  padding: 16px;
  font-size: 22px;
}
.phone-ui.settings button {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.phone-ui.settings [role='switch'] {
  min-height: 52px;
  color: inherit;
  background: light-dark(white, #2c2c2e);
}
.phone-ui [role='switch']::after {
  content: '';
  width: 50px;
  height: 30px;
  border-radius: 15px;
  background: radial-gradient(circle, white 12.5px, transparent 13.5px) left / 30px no-repeat #8886;
}
.phone-ui [aria-checked='true']::after {
  background-color: #30b350;
  background-position: right;
}
