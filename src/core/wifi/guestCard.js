import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

import {buildWifiPayload} from './payload';

const STYLE_SHEET = `
  body { margin: 0; font-family: -apple-system, system-ui, sans-serif; color: #241c1a; }
  main { box-sizing: border-box; max-width: 440px; margin: 32px auto; padding: 32px;
    border: 2px solid #c8452a; border-radius: 24px; text-align: center; break-inside: avoid; }
  h1 { margin: 0; font-size: 26px; color: #a8361e; }
  svg { width: 320px; height: 320px; }
  dl, p { margin: 0; }
  dt, p { font-size: 16px; line-height: 1.4; color: #6b605c; }
  dd { margin: 2px 0 16px; font-size: 24px; font-weight: bold;
    white-space: pre-wrap; overflow-wrap: break-word; }
  .password { font-family: Menlo, monospace; font-weight: normal; }
`;

/**
 * Resolves a self-contained HTML page for the system print dialog. `labels` holds
 * the translated `heading`, `name`, `password` and `instruction`.
 */
export async function buildGuestCardHtml({
  network,
  includesPassword,
  color,
  language,
  labels,
}) {
  const svg = await QRCode.toString(buildWifiPayload(network), {
    type: 'svg',
    color: {dark: color},
  });
  const passwordHtml = includesPassword
    ? `<dt>${escapeHtml(labels.password)}</dt><dd class="password">${escapeHtml(network.password)}</dd>`
    : '';
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head>
<body><main>
  <h1>${escapeHtml(labels.heading)}</h1>
  ${svg}
  <dl><dt>${escapeHtml(labels.name)}</dt><dd>${escapeHtml(network.ssid)}</dd>${passwordHtml}</dl>
  <p>${escapeHtml(labels.instruction)}</p>
</main></body>
</html>`;
}
