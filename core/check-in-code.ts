/** The text that a booking's QR code holds. Its own prefix keeps it from passing as a table's. */
export function checkInQrText(code: string): string {
  return `bkg:${code.replace(/\s/g, '').toUpperCase()}`;
}

export function readCheckInQr(text: string): string | null {
  return /^bkg:([A-Z\d]{1,40})$/.exec(text)?.[1] ?? null;
}
