import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { COMPANY_ADDRESS, COMPANY_NAME } from '../content/company';

export interface SampleSection {
  heading: string;
  text?: string;
  rows?: [label: string, value: string][];
}

export interface SampleDocument {
  title: string;
  subtitle: string;
  accentColor: string;
  sections: SampleSection[];
}

const MARGIN = 56;
const PAGE_WIDTH = 595.28;
const PAGE_HEIGHT = 841.89;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const FOOTER_HEIGHT = 80;
const ROW_HEIGHT = 22;
const TEXT_COLOR = '#101613';
const SECONDARY_COLOR = '#55605A';
const RULE_COLOR = '#D5DBD6';

function drawSampleMarks(pdf: PDFKit.PDFDocument): void {
  pdf.save().rotate(-35, { origin: [PAGE_WIDTH / 2, PAGE_HEIGHT / 2] });
  pdf.font('Helvetica-Bold').fontSize(130).fillColor('#ECEFEC');
  pdf.text('MUSTER', 20, 370, { lineBreak: false }).restore();
  pdf.font('Helvetica').fontSize(8).fillColor(SECONDARY_COLOR);
  pdf.text(
    `MUSTER mit erfundenen Angaben, nicht zur Verwendung · ${COMPANY_NAME} · ${COMPANY_ADDRESS}`,
    MARGIN,
    PAGE_HEIGHT - 44,
    { lineBreak: false },
  );
  pdf.x = MARGIN;
  pdf.y = MARGIN;
}

function drawHeader(pdf: PDFKit.PDFDocument, sample: SampleDocument): void {
  pdf.rect(0, 0, PAGE_WIDTH, 128).fill(sample.accentColor);
  pdf.fillColor('#FFFFFF').font('Helvetica-Bold').fontSize(10);
  pdf.text(COMPANY_NAME, MARGIN, 34);
  pdf.text('MUSTER', MARGIN, 34, { align: 'right' });
  pdf.fontSize(24).text(sample.title, MARGIN, 60);
  pdf.font('Helvetica').fontSize(13).text(sample.subtitle, MARGIN, 92);
  pdf.y = 156;
}

function drawSection(
  pdf: PDFKit.PDFDocument,
  { heading, text, rows = [] }: SampleSection,
  accentColor: string,
): void {
  pdf.font('Helvetica').fontSize(11);
  const textHeight = text ? pdf.heightOfString(text, { lineGap: 3 }) : 0;
  const sectionHeight = (rows.length + 1) * ROW_HEIGHT + textHeight;
  if (pdf.y + sectionHeight > PAGE_HEIGHT - FOOTER_HEIGHT) {
    pdf.addPage();
    drawSampleMarks(pdf);
  }
  pdf.font('Helvetica-Bold').fontSize(13).fillColor(accentColor);
  pdf.text(heading, MARGIN, pdf.y).moveDown(0.4);
  pdf.font('Helvetica').fontSize(11).fillColor(TEXT_COLOR);
  if (text) {
    pdf.text(text, { lineGap: 3 });
  }
  for (const [label, value] of rows) {
    const top = pdf.y;
    pdf.fillColor(SECONDARY_COLOR).text(label, MARGIN, top + 5);
    pdf.fillColor(TEXT_COLOR).text(value, MARGIN, top + 5, { align: 'right' });
    pdf.rect(MARGIN, top + ROW_HEIGHT - 1, CONTENT_WIDTH, 0.5).fill(RULE_COLOR);
    pdf.y = top + ROW_HEIGHT;
  }
  pdf.y += 18;
}

/** Renders an A4 PDF with the watermark "MUSTER" on each page. The text must be in Windows-1252. */
export function renderSamplePdf(sample: SampleDocument): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: 'de',
    info: { Title: `${sample.title}: ${sample.subtitle} (MUSTER)` },
  });
  drawSampleMarks(pdf);
  drawHeader(pdf, sample);
  for (const section of sample.sections) {
    drawSection(pdf, section, sample.accentColor);
  }
  pdf.end();
  return buffer(pdf);
}
