import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

/** In points, as all lengths of a PDF. */
export const A4 = { width: 595.28, height: 841.89 };
export const COLORS = {
  text: '#101613',
  textMuted: '#535F57',
  primary: '#14753A',
  border: '#C4CDC6',
  shading: '#EEF3EF',
};

// The app's font: unlike PDF's standard fonts, it has Turkish, Polish, Greek and Cyrillic letters.
// Parsed once, since an export renders one PDF per person.
const FONT_DIRECTORY = join(__dirname, '..', '..', 'assets', 'fonts');
const FONTS = {
  regular: parseFont(
    readFileSync(join(FONT_DIRECTORY, 'NotoSans-Regular.ttf')),
  ),
  bold: parseFont(readFileSync(join(FONT_DIRECTORY, 'NotoSans-Bold.ttf'))),
};

export interface TextStyle {
  size: number;
  font?: keyof typeof FONTS;
  color?: string;
}

export function setTextStyle(
  pdf: Pdf,
  { size, font = 'regular', color = COLORS.text }: TextStyle,
): Pdf {
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** `draw` adds the pages. They have no margins, so that text never starts a page by itself. */
export function renderPdf(
  title: string,
  draw: (pdf: Pdf) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: 'de-DE',
    info: { Title: title, Creator: 'Glanzzeit' },
  });
  for (const [name, font] of Object.entries(FONTS)) {
    // @ts-expect-error PDFKit accepts a parsed font, which its type definitions omit.
    pdf.registerFont(name, font);
  }
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
