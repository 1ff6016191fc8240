@import '../../theme.css';
@import './device.css';

@font-face {
  font-family: Geist-Regular;
  src: url('../../../src/assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../../src/assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-SemiBold;
  src: url('../../../src/assets/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: GeistMono-Medium;
  src: url('../../../src/assets/fonts/GeistMono-Medium.ttf');
}

body {
  margin: 0;
  background: var(--page);
  color: var(--secondary-text);
  font: var(--body-font);
  accent-color: #1677d2;
}

main {
  display: grid;
  gap: 16px;
  max-width: 1180px;
  margin: auto;
  padding: 28px 16px;
}

h1 {
  margin: 0;
  color: var(--text);
  font: 26px/32px Geist-SemiBold;
}

[role='alert'] {
  margin: 0;
  padding: 12px 18px;
  border-radius: 14px;
  background: var(--danger-tint);
  color: var(--danger);
}

.pill {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--success-tint);
  color: var(--success);
  font: 13px/20px Geist-Medium;
}

.pill.failing,
.card button.destructive {
  background: var(--danger-tint);
  color: var(--danger);
}

.toolbar {
  flex-wrap: wrap;
}

.toolbar .pill {
  margin-right: auto;
}

.faults {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  column-gap: 40px;
  margin-top: 6px;
}

.displays {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-items: start;
  gap: 16px;
}

.pairing {
  display: flex;
  align-items: center;
  gap: 14px;
}

.pairing img {
  width: 100px;
  border-radius: 8px;
}

.pairing code {
  font-size: 18px;
  line-height: 28px;
}

.group {
  margin-top: 12px;
  padding-top: 6px;
  border-top: 1px solid var(--divider);
}

.file > span {
  flex: 1;
  overflow-wrap: anywhere;
}

progress {
  width: 100%;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat #8593a5;
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: #1677d2;
  background-position: right;
}
