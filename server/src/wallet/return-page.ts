import { hash } from 'node:crypto';

const CLOSE_SCRIPT = 'window.close()';

/** On a phone the app closes the checkout before this loads. In a browser it closes its own window. */
export const RETURN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>Back to Bluehour</title>
<body style="font: 16px system-ui; text-align: center; padding: 30vh 24px 0">
<h1>Back to Bluehour</h1>
<p>You can close this window. Your wallet shows how the top-up went.</p>
<script>${CLOSE_SCRIPT}</script>
</body>
</html>`;

export const RETURN_PAGE_HEADERS = {
  'Content-Security-Policy': `default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'sha256-${hash('sha256', CLOSE_SCRIPT, 'base64')}'`,
};
