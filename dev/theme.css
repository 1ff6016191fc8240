/* Shared by the preview's side panel and the mock relay's control page. */
:root {
  color-scheme: light dark;
  --page: light-dark(#eef4fb, #0b121b);
  --card: light-dark(#ffffff, #16202e);
  --divider: light-dark(#dde8f4, #26354a);
  --text: light-dark(#17191c, #f2f6fa);
  --secondary-text: light-dark(#59616d, #9fb0c3);
  --accent: light-dark(#0f68bc, #6db6ff);
  --accent-tint: light-dark(#e4f5ff, #14304d);
  --success: light-dark(#137a3a, #5fd68b);
  --success-tint: light-dark(#dcfce7, #12351f);
  --danger: light-dark(#c53030, #ff8f8f);
  --danger-tint: light-dark(#fff0f0, #3d1a1d);
  --body-font: 14px/20px Geist-Regular, system-ui, sans-serif;
}

.card {
  box-sizing: border-box;
  padding: 16px 18px;
  border: 0;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 14px 38px rgb(70 96 138 / 12%);
  color: var(--text);
  font: var(--body-font);
}

.card h2 {
  margin: 0 0 4px;
  font: 17px/22px Geist-SemiBold, system-ui, sans-serif;
}

.card :is(p, small) {
  display: block;
  margin: 0;
  color: var(--secondary-text);
  font-size: 13px;
  line-height: 18px;
}

.card code {
  font-family: GeistMono-Medium, monospace;
  user-select: all;
}

.card .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}

.card :where(button, select, input:not([type='checkbox'], [type='range'])) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 34px;
  padding: 0 10px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

.card button {
  border-color: transparent;
  background: var(--accent-tint);
  color: var(--accent);
  font-family: Geist-Medium, system-ui, sans-serif;
  cursor: pointer;
}

.card button:active {
  opacity: 0.7;
}

.card button:disabled {
  opacity: 0.45;
  cursor: default;
}
