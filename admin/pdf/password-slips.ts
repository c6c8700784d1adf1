import type { Credentials } from '../../src/domain/callables';
import type { Company } from '../../src/domain/schemas/company';
import {
  DEFAULT_LANGUAGE,
  type Language,
} from '../../src/domain/schemas/language';
import { getTranslator } from '../../src/i18n/translator';
import { formatInstant } from '../german-format';
import type { Account } from '../operations/accounts';
import { A4, COLORS, type Pdf, renderPdf, setTextStyle } from './render-pdf';

const MARGIN = 40;
const SLIPS_PER_PAGE = 4;
const SLIP_HEIGHT = (A4.height - 2 * MARGIN) / SLIPS_PER_PAGE;
const SLIP_WIDTH = A4.width - 2 * MARGIN;
const LABEL_WIDTH = 230;
const VALUE_SIZE = 15;

export interface PasswordSlip extends Account {
  password: string;
}

/** The sign-in screen's label, in German for the office and in the user's language. */
function getLabel(field: keyof Credentials, language: Language): string {
  const labels = ([DEFAULT_LANGUAGE, language] as const).map(code =>
    getTranslator(code).t(`auth.signIn.${field}`),
  );
  return [...new Set(labels)].join(' / ');
}

/** Shrinks the text to fit: a wrapped or cut username could not be typed in. */
function drawFittedText(pdf: Pdf, text: string, x: number, y: number): void {
  const availableWidth = A4.width - MARGIN - 10 - x;
  const width = setTextStyle(pdf, {
    size: VALUE_SIZE,
    font: 'bold',
  }).widthOfString(text);
  pdf
    .fontSize(VALUE_SIZE * Math.min(1, availableWidth / width))
    .text(text, x, y, { lineBreak: false, baseline: 'middle' });
}

function drawSlip(
  pdf: Pdf,
  top: number,
  company: Company,
  { user, username, password }: PasswordSlip,
  issuedAt: number,
): void {
  const singleLineOptions = { width: SLIP_WIDTH, height: 14, ellipsis: true };
  setTextStyle(pdf, { size: 10, font: 'bold', color: COLORS.primary }).text(
    `Glanzzeit · ${company.name}`,
    MARGIN,
    top + 16,
    singleLineOptions,
  );
  drawFittedText(pdf, user.displayName, MARGIN, top + 43);
  const fields = [
    ['companyCode', company.code],
    ['username', username],
    ['password', password],
  ] as const;
  fields.forEach(([field, value], index) => {
    const y = top + 74 + index * 29;
    pdf.roundedRect(MARGIN, y - 13, SLIP_WIDTH, 26, 6).fill(COLORS.shading);
    setTextStyle(pdf, { size: 10, color: COLORS.textMuted }).text(
      getLabel(field, user.language),
      MARGIN + 10,
      y,
      { lineBreak: false, baseline: 'middle' },
    );
    drawFittedText(pdf, value, MARGIN + LABEL_WIDTH, y);
  });
  setTextStyle(pdf, { size: 8.5, color: COLORS.textMuted }).text(
    `Öffne die App Glanzzeit und melde dich mit diesen Daten an. Bewahre den Zettel gut auf und zeige ihn niemandem.\nAusgestellt am ${formatInstant(issuedAt)}. Es gilt immer der neueste Zettel.`,
    MARGIN,
    top + 152,
    { width: SLIP_WIDTH },
  );
  pdf
    .moveTo(0, top + SLIP_HEIGHT)
    .lineTo(A4.width, top + SLIP_HEIGHT)
    .dash(4, { space: 4 })
    .stroke(COLORS.border);
}

export function renderPasswordSlips(
  company: Company,
  slips: readonly PasswordSlip[],
  issuedAt: number,
): Promise<Buffer> {
  return renderPdf(`Zugangsdaten ${company.name}`, pdf => {
    slips.forEach((slip, index) => {
      const indexOnPage = index % SLIPS_PER_PAGE;
      if (indexOnPage === 0) {
        pdf.addPage();
      }
      drawSlip(
        pdf,
        MARGIN + indexOnPage * SLIP_HEIGHT,
        company,
        slip,
        issuedAt,
      );
    });
  });
}
