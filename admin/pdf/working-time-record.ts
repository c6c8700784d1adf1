import type { Company } from '../../src/domain/schemas/company';
import { formatDuration, formatInstant, formatMonth } from '../german-format';
import type { PersonTimesheet } from '../operations/timesheets';
import {
  listCountedRows,
  listOpenRows,
  RECORD_COLUMNS,
  type RecordRow,
} from './record-rows';
import {
  A4,
  COLORS,
  type Pdf,
  renderPdf,
  setTextStyle,
  type TextStyle,
} from './render-pdf';

const MARGIN = 40;
const CONTENT_WIDTH = A4.width - 2 * MARGIN;
const CONTENT_BOTTOM = A4.height - 80;
const ROW_HEIGHT = 15;
const CELL_PADDING = 4;
const BODY: TextStyle = { size: 8 };
const BODY_BOLD: TextStyle = { size: 8, font: 'bold' };
const CAPTION: TextStyle = { size: 7.5, color: COLORS.textMuted };
const LEGEND =
  'Zeiten in Std.:Min.   (+) Ende an einem späteren Tag   (A) Pause auf die Mindestdauer nach § 4 ArbZG ergänzt\n(Ü) ohne die Minuten, die ein anderer Eintrag schon enthält';

export interface RecordHeading {
  company: Company;
  month: string;
  createdAt: number;
}

/** Starts a new page unless `height` fits below `pdf.y`. Returns whether it did. */
function reserveHeight(pdf: Pdf, height: number): boolean {
  const isPageFull = pdf.y + height > CONTENT_BOTTOM;
  if (isPageFull) {
    pdf.addPage();
    pdf.y = MARGIN;
  }
  return isPageFull;
}

function drawRule(
  pdf: Pdf,
  y: number,
  x = MARGIN,
  width = CONTENT_WIDTH,
): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(COLORS.border);
}

function drawRow(pdf: Pdf, row: RecordRow, style: TextStyle): void {
  const top = pdf.y;
  let x = MARGIN;
  setTextStyle(pdf, style);
  for (const { field, width, align } of RECORD_COLUMNS) {
    const text = row[field];
    if (text) {
      pdf.text(text, x + CELL_PADDING, top + 2, {
        width: width - 2 * CELL_PADDING,
        height: ROW_HEIGHT,
        ellipsis: true,
        align,
      });
    }
    x += width;
  }
  pdf.y = top + ROW_HEIGHT;
  drawRule(pdf, pdf.y);
}

function drawShadedRow(pdf: Pdf, row: RecordRow): void {
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, ROW_HEIGHT).fill(COLORS.shading);
  drawRow(pdf, row, BODY_BOLD);
}

function drawTable(pdf: Pdf, rows: readonly RecordRow[]): void {
  const headerRow = Object.fromEntries(
    RECORD_COLUMNS.map(({ field, header }) => [field, header]),
  );
  drawShadedRow(pdf, headerRow);
  for (const row of rows) {
    // Room for two rows, so that the total never stands alone on a page.
    if (reserveHeight(pdf, 2 * ROW_HEIGHT)) {
      drawShadedRow(pdf, headerRow);
    }
    drawRow(pdf, row, BODY);
  }
}

/** Draws labelled values side by side, in equal columns. */
function drawFields(
  pdf: Pdf,
  fields: readonly (readonly [string, string])[],
): void {
  const columnWidth = CONTENT_WIDTH / fields.length;
  const top = pdf.y;
  const bottoms = fields.map(([label, value], index) => {
    const options = { width: columnWidth - 8 };
    setTextStyle(pdf, CAPTION).text(
      label,
      MARGIN + index * columnWidth,
      top,
      options,
    );
    return setTextStyle(pdf, { size: 10.5, font: 'bold' }).text(value, options)
      .y;
  });
  pdf.y = Math.max(...bottoms) + 14;
}

function drawTotals(pdf: Pdf, person: PersonTimesheet): void {
  const { netMinutes, absenceTotals } = person.timesheet;
  drawFields(pdf, [
    ['Arbeitszeit', formatDuration(netMinutes)],
    ['Nacht (22–5 Uhr)', formatDuration(person.nightMinutes)],
    ['Sonntagsarbeit', formatDuration(person.sundayMinutes)],
    ['Feiertagsarbeit', formatDuration(person.holidayMinutes)],
    ['Urlaubstage', String(absenceTotals.vacation)],
    ['Krankheitstage', String(absenceTotals.sick)],
    ['Feiertage', String(absenceTotals.holiday)],
  ]);
}

function drawOpenEntries(pdf: Pdf, rows: readonly RecordRow[]): void {
  pdf.y += 16;
  reserveHeight(pdf, 5 * ROW_HEIGHT);
  setTextStyle(pdf, { size: 10.5, font: 'bold' }).text(
    'Offene Einträge, in keiner Summe enthalten',
    MARGIN,
    pdf.y,
  );
  pdf.y += 4;
  drawTable(pdf, rows);
}

function drawSignatureLines(pdf: Pdf): void {
  reserveHeight(pdf, 56);
  const y = pdf.y + 44;
  const width = CONTENT_WIDTH / 2 - 16;
  ['Arbeitnehmer/in', 'Arbeitgeber'].forEach((signer, index) => {
    const x = MARGIN + index * (CONTENT_WIDTH - width);
    drawRule(pdf, y, x, width);
    setTextStyle(pdf, CAPTION).text(`Datum, Unterschrift ${signer}`, x, y + 2);
  });
}

function drawFooters(pdf: Pdf, text: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < count; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    setTextStyle(pdf, CAPTION)
      .text(LEGEND, MARGIN, CONTENT_BOTTOM + 12, { width: CONTENT_WIDTH })
      .text(`Seite ${pageIndex + 1} von ${count} · ${text}`, {
        width: CONTENT_WIDTH,
        height: 12,
        ellipsis: true,
      });
  }
}

/** Renders the record of start, end and duration of daily work that § 17 MiLoG requires. */
export function renderWorkingTimeRecord(
  { company, month, createdAt }: RecordHeading,
  person: PersonTimesheet,
): Promise<Buffer> {
  const { displayName, personnelNumber } = person.user;
  const title = `Arbeitszeitnachweis ${formatMonth(month)}`;
  return renderPdf(`${title}, ${displayName}`, pdf => {
    pdf.addPage();
    setTextStyle(pdf, { size: 18, font: 'bold', color: COLORS.primary }).text(
      title,
      MARGIN,
      MARGIN,
    );
    setTextStyle(pdf, { size: 9, color: COLORS.textMuted }).text(
      'Aufzeichnung nach § 17 Mindestlohngesetz',
    );
    pdf.y += 14;
    drawFields(pdf, [
      ['Arbeitnehmer/in', displayName],
      ['Personalnummer', personnelNumber ?? '–'],
      ['Arbeitgeber', company.name],
    ]);
    drawTotals(pdf, person);
    drawTable(pdf, listCountedRows(person));
    drawShadedRow(pdf, {
      date: 'Summe',
      duration: formatDuration(person.timesheet.netMinutes),
    });
    if (person.openEntries.length > 0) {
      drawOpenEntries(pdf, listOpenRows(person));
    }
    drawSignatureLines(pdf);
    drawFooters(
      pdf,
      `Erstellt am ${formatInstant(createdAt)} · ${formatMonth(month)} · ${displayName}`,
    );
  });
}
