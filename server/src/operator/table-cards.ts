import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { tableQrText } from '@bluehour/core/table-code';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import type { TableRow } from '../venues/tables';
import { tidyLine } from '../venues/typed-text';

type Pdf = PDFKit.PDFDocument;

// In points. An A4 page cuts into four A6 cards, the size of a common table stand.
const CARD = { width: 297.64, height: 420.94, margin: 26 };
const CARDS_ACROSS = 2;
const CARDS_A_PAGE = 4;
const QR = { top: 142, size: 150 };
const SMALLEST_TYPE = 5;
const [INK, SOFT_INK, CUT_LINE] = ['#000000', '#4a4a4a', '#b5b5b5'];

interface TextBox {
  top: number;
  height: number;
  size: number;
  font: 'regular' | 'bold' | 'names';
}

function interFont(weight: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
  );
}

/** Centres the text in its box, in smaller type if it would not fit. */
function drawText(pdf: Pdf, text: string, box: TextBox): void {
  const layout = { width: CARD.width - 2 * CARD.margin, align: 'center' } as const;
  const heightAt = (size: number): number => pdf.fontSize(size).heightOfString(text, layout);
  pdf.font(box.font).fillColor(box.font === 'regular' ? SOFT_INK : INK);
  let { size } = box;
  while (size > SMALLEST_TYPE && heightAt(size) > box.height) size--;
  const top = box.top + Math.max(0, box.height - heightAt(size)) / 2;
  pdf.text(text, CARD.margin, top, { ...layout, height: box.height });
}

/** One filled path, which stays sharp at any size and has no seams between its squares. */
function drawQrCode(pdf: Pdf, text: string): void {
  // Level Q still scans with a quarter of the code under a drink's ring.
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'Q' });
  pdf.save();
  pdf.translate((CARD.width - QR.size) / 2, QR.top).scale(QR.size / modules.size);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++)
      if (modules.get(row, column)) pdf.rect(column, row, 1, 1);
  }
  pdf.fill(INK).restore();
}

function drawCard(pdf: Pdf, venueName: string, { label, qrCode }: TableRow): void {
  drawText(pdf, tidyLine(venueName), { top: 24, height: 44, size: 18, font: 'names' });
  drawText(pdf, tidyLine(label), { top: 68, height: 50, size: 40, font: 'names' });
  drawQrCode(pdf, tableQrText(qrCode));
  drawText(pdf, 'Scan in the Bluehour app to order', {
    top: 316,
    height: 18,
    size: 13,
    font: 'bold',
  });
  drawText(pdf, 'or type this table code', { top: 338, height: 16, size: 11, font: 'regular' });
  drawText(pdf, qrCode, { top: 357, height: 36, size: 26, font: 'bold' });
}

function startPage(pdf: Pdf): void {
  const { width, height } = pdf.addPage({ size: 'A4', margin: 0 }).page;
  pdf.moveTo(CARD.width, 0).lineTo(CARD.width, height);
  pdf.moveTo(0, CARD.height).lineTo(width, CARD.height);
  pdf.lineWidth(0.5).dash(4, { space: 4 }).stroke(CUT_LINE);
}

/** `namesFont` is a font file for the venue's name and the labels. */
export function drawTableCards(
  venueName: string,
  tables: TableRow[],
  namesFont = interFont('700Bold'),
): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { Title: `${tidyLine(venueName)}: table cards`, Creator: 'Bluehour' },
  });
  pdf.registerFont('regular', interFont('400Regular'));
  pdf.registerFont('bold', interFont('600SemiBold'));
  pdf.registerFont('names', namesFont);

  for (const [index, table] of tables.entries()) {
    const place = index % CARDS_A_PAGE;
    if (place === 0) startPage(pdf);
    const [column, row] = [place % CARDS_ACROSS, Math.floor(place / CARDS_ACROSS)];
    pdf.save().translate(column * CARD.width, row * CARD.height);
    drawCard(pdf, venueName, table);
    pdf.restore();
  }
  pdf.end();
  return buffer(pdf);
}
