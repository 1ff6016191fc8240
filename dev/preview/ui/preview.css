@import '../../theme.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
}

#root {
  display: flex;
  flex-direction: column;
}

/* On a phone, text in a row shrinks and breaks inside a long word. CSS needs this to do the same. */
#root [dir='auto'] {
  min-width: 0;
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  color: var(--text);
  font: var(--body-font);
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0d1117;
  border-radius: 40px;
  background: #0d1117;
  box-shadow: 0 0 0 1px #3a4656, 0 30px 70px rgb(20 40 80 / 30%);
}

.workbench aside {
  display: grid;
  gap: 14px;
  box-sizing: border-box;
  width: 390px;
  max-height: 100%;
  padding: 24px 24px 48px;
  overflow-y: auto;
}

.workbench h1 {
  margin: 0;
  font: 26px/32px Geist-SemiBold;
}

.workbench a {
  color: var(--accent);
}

.workbench input {
  flex: 1;
}

dialog.card {
  width: 340px;
}

.notification {
  position: fixed;
  inset: 10px 10px auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  box-shadow: 0 10px 40px rgb(0 0 0 / 35%);
}

.notification button.message {
  display: grid;
  flex: 1;
  padding: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}

.camera {
  position: absolute;
  inset: 0;
  border: 0;
  background: radial-gradient(circle, #39424e, #11151b 75%);
  cursor: pointer;
}

.camera img {
  width: 150px;
  border-radius: 8px;
  opacity: 0.85;
  transform: rotate(-4deg);
}

.date-time-picker {
  align-self: center;
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: 14px;
  background: var(--card);
  color: var(--text);
  font: 17px/22px Geist-Regular;
}
