export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #F8FAFC; --surface: #FFFFFF; --border: #E0E7F5; --header: #4F46E5;
  --text: #0F172A; --muted: #5B6B82; --complete: #047857; --stopped: #BE123C;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0F172A; --surface: #1E293B; --border: #2C3D5E; --header: #312E81;
    --text: #F1F5F9; --muted: #9FAEC3; --complete: #6EE7B7; --stopped: #FDA4AF;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 16px/24px system-ui, Roboto, Arial, sans-serif;
}
header { padding: 40px 24px 72px; background: var(--header); color: #FFFFFF; text-align: center; }
header p { font-size: 22px; line-height: 28px; font-weight: 800; }
main { max-width: 480px; margin: -44px auto 0; padding: 0 16px 32px; }
section { padding: 24px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
h1 { margin: 4px 0; font-size: 24px; line-height: 30px; font-weight: 800; letter-spacing: -0.4px; }
.number { color: var(--muted); font-size: 13px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; }
.note { color: var(--muted); font-size: 14px; line-height: 20px; }
main > .note { padding: 16px 24px 0; text-align: center; }
ol { margin-top: 24px; padding: 0; list-style: none; }
li { position: relative; display: flex; gap: 16px; min-height: 64px; }
li:last-child { min-height: 0; }
li strong { display: block; line-height: 28px; }
li:not(:last-child)::before {
  content: ''; position: absolute; top: 32px; bottom: 4px; left: 13px; width: 2px; background: var(--border);
}
li.complete:has(+ .complete)::before { background: var(--complete); }
svg {
  flex: none; width: 28px; height: 28px; border-radius: 50%;
  fill: none; stroke: var(--surface); stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round;
}
.complete svg { background: var(--complete); }
.stopped svg { background: var(--stopped); }
.upcoming svg { border: 2px solid var(--border); }
.upcoming strong { color: var(--muted); font-weight: 400; }
`;
