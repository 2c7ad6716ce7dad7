import {escapeUTF8 as escapeHtml} from 'entities';

interface BrandedContent {
  heading: string;
  introduction: string;
  action: {label: string; url: string};
  code?: {instruction: string; digits: string};
  footnotes: string[];
}

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F8FAFC;color:#0F172A;font:16px/24px system-ui,Roboto,Arial,sans-serif',
  card: 'max-width:480px;margin:0 auto;background:#FFFFFF;border:1px solid #E0E7F5;border-radius:20px;overflow:hidden;overflow-wrap:anywhere',
  brand: 'padding:20px 24px;background:#4F46E5;color:#FFFFFF;font-size:20px;font-weight:800',
  heading: 'margin:0 0 8px;font-size:22px;line-height:28px',
  button:
    'display:block;margin:24px 0;padding:14px;border-radius:14px;background:#4F46E5;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none',
  code: 'margin:8px 0 24px;padding:16px;border-radius:14px;background:#E8EAFE;color:#4338CA;font-size:28px;font-weight:800;letter-spacing:8px;text-align:center',
  note: 'margin:8px 0 0;color:#5B6B82;font-size:14px;line-height:20px',
};

/** Renders a mail or a link page. All content is escaped. */
export function renderHtml({
  heading,
  introduction,
  action,
  code,
  footnotes,
}: BrandedContent): string {
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(heading)}</title></head>`,
    `<body style="${STYLES.body}"><div role="main" style="${STYLES.card}">`,
    `<div style="${STYLES.brand}">Packrun</div><div style="padding:24px">`,
    `<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    `<p style="margin:0">${escapeHtml(introduction)}</p>`,
    `<a href="${escapeHtml(action.url)}" style="${STYLES.button}">${escapeHtml(action.label)}</a>`,
    code && `<p style="${STYLES.note}">${escapeHtml(code.instruction)}</p>`,
    code && `<p style="${STYLES.code}">${escapeHtml(code.digits)}</p>`,
    ...footnotes.map(footnote => `<p style="${STYLES.note}">${escapeHtml(footnote)}</p>`),
    '</div></div></body></html>',
  ].join('\n');
}
