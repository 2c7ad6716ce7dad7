import {escapeUTF8 as escapeHtml} from 'entities';
import {TRACKING_LINK_LIFETIME_DAYS} from '../domain/index.ts';
import {PAGE_STYLES} from './pageStyles.ts';
import type {TrackingStep, TrackingView} from './trackingView.ts';

const STEP_MARKS: Record<TrackingStep['state'], {label: string; path: string}> = {
  complete: {label: 'Done', path: 'M8.5 14.5l4 4 7-8'},
  stopped: {label: 'Stopped', path: 'M10 10l8 8m0-8l-8 8'},
  upcoming: {label: 'To come', path: ''},
};

function renderDocument(title: string, brand: string, mainHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<header><p>${escapeHtml(brand)}</p></header>
<main>${mainHtml}</main>
</body>
</html>`;
}

function renderStep({label, state, time}: TrackingStep): string {
  const mark = STEP_MARKS[state];
  return `<li class="${state}">
<svg viewBox="0 0 28 28" role="img" aria-label="${mark.label}"><path d="${mark.path}"/></svg>
<div><strong>${escapeHtml(label)}</strong><p class="note">${escapeHtml(time ?? '')}</p></div>
</li>`;
}

export function renderTrackingPage({
  businessName,
  orderNumber,
  headline,
  steps,
}: TrackingView): string {
  return renderDocument(
    `Order ${orderNumber} from ${businessName}`,
    businessName,
    `<section>
<p class="number">Order ${escapeHtml(orderNumber)}</p>
<h1>${escapeHtml(headline)}</h1>
<ol>${steps.map(renderStep).join('')}</ol>
</section>
<p class="note">Reload this page for the latest progress.</p>`,
  );
}

export function renderExpiredPage(): string {
  return renderDocument(
    'Link not available',
    'Order tracking',
    `<section>
<h1>This link isn't available</h1>
<p class="note">Check that you copied all of it. A tracking link stops working
${TRACKING_LINK_LIFETIME_DAYS} days after its order is completed.</p>
</section>`,
  );
}
