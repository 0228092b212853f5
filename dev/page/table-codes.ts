import { html, type Html } from '../stand-ins/html';
import { copyable } from './copyable';
import type { TableCode, VenueTables } from './read-tables';

export function tableCode({ label, text, svg }: TableCode): Html {
  return html`<figure>
    <div class="qr" role="img" aria-label="QR code of table ${label}">${svg}</div>
    <figcaption><b>${label}</b> ${copyable(text)}</figcaption>
  </figure>`;
}

export function venueTables({ name, staffEmail, tables }: VenueTables): Html {
  return html`<li>
    <details name="venue">
      <summary><b>${name}</b></summary>
      ${staffEmail && html`<p class="muted">Its staff sign in by email as ${copyable(staffEmail)}</p>`}
      <div class="codes">${tables.map(tableCode)}</div>
    </details>
  </li>`;
}
