const POLL_MS = 1_000;
const COPIED_MS = 1_200;

const shown = new Map();

async function refreshLiveParts() {
  const parts = await (await fetch('/live')).json();
  for (const [id, { markup }] of Object.entries(parts)) {
    // Only on a change, so that an opened mail stays open.
    if (shown.get(id) !== markup) document.getElementById(id).innerHTML = markup;
    shown.set(id, markup);
  }
}

async function keepRefreshing() {
  // A restart of the dev server is no reason to stop asking.
  await refreshLiveParts().catch(() => {});
  setTimeout(keepRefreshing, POLL_MS);
}

async function copy(button) {
  // Browsers keep the clipboard from plain-HTTP pages on a network address.
  if (!navigator.clipboard) return getSelection().selectAllChildren(button);
  await navigator.clipboard.writeText(button.textContent.trim());
  button.classList.add('copied');
  setTimeout(() => button.classList.remove('copied'), COPIED_MS);
}

document.addEventListener('click', ({ target }) => target.matches('.copy') && copy(target));
keepRefreshing();
