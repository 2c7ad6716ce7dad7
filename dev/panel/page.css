@import '../browser/fonts.css';

:root {
  --page: #e2e8f0;
  --surface: #ffffff;
  --raised: #f1f5f9;
  --border: #cbd5e1;
  --text: #0f172a;
  --muted: #5b6b82;
  --accent: #4338ca;
  --accent-tint: #e8eafe;
  --danger: #be123c;

  @media (prefers-color-scheme: dark) {
    --page: #070c18;
    --surface: #1e293b;
    --raised: #2a384e;
    --border: #475569;
    --text: #f1f5f9;
    --muted: #9faec3;
    --accent: #a5b4fc;
    --accent-tint: #2e3270;
    --danger: #fda4af;
  }
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;
  scrollbar-color: var(--border) transparent;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: start;
  max-width: 1180px;
  margin: auto;
  padding: 16px 24px;
}

.phone {
  padding: 11px;
  border-radius: 55px;
  background: #0b0f19;
  box-shadow:
    0 0 0 2px #475569,
    0 24px 60px rgb(15 23 42 / 30%);

  iframe {
    display: block;
    max-height: calc(100vh - 54px);
    border: none;
    border-radius: 44px;
    background: var(--surface);
  }

  &.small {
    padding-block: 48px;
    border-radius: 40px;
  }

  &.small iframe {
    border-radius: 4px;
  }

  @media (min-width: 860px) {
    position: sticky;
    top: 16px;
  }
}
