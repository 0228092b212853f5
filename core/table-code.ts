const PREFIX = 'tbl:';

/** The text that a table's QR code holds. */
export function tableQrText(qrCode: string): string {
  return PREFIX + qrCode;
}

/** The table's code inside scanned text, or null when the text is anything else. */
export function readTableQr(text: string): string | null {
  return /^tbl:([^\p{Cc}]{1,200})$/u.exec(text)?.[1] ?? null;
}

/** People type the code with or without its prefix. The server ignores letter case. */
export function typedCodeToQrText(typed: string): string {
  return tableQrText(typed.trim().replace(/^tbl:\s*/i, ''));
}
