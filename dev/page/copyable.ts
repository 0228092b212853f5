import { html, type Html } from '../stand-ins/html';

/** browser.js copies the text on a click. */
export function copyable(text: string): Html {
  return html`<button type="button" class="copy" title="Copy">${text}</button>`;
}
