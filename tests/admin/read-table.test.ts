import { readFileSync, truncateSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import {
  createShiftRowSchema,
  SHIFT_COLUMNS,
} from '../../admin/formats/shift-format';
import { SITE_COLUMNS, siteRowSchema } from '../../admin/formats/site-formats';
import { MAX_FILE_BYTES } from '../../admin/input-files';
import { nameCell } from '../../admin/tables/cells';
import type { ReadOptions } from '../../admin/tables/read-grids';
import { parseRows } from '../../admin/tables/rows';
import { readTable } from '../../admin/tables/table';
import { createCsvFile, createFile } from './support/files';

const HEADER = 'Objekt;Adresse;Breitengrad;Längengrad';
const ROW = 'Kita Löwenzahn;Gartenstraße 12, Augsburg;48,371;10,891';
const SITE = {
  name: 'Kita Löwenzahn',
  address: 'Gartenstraße 12, Augsburg',
  lat: 48.371,
  lng: 10.891,
};

async function readSites(path: string, options?: ReadOptions) {
  const table = await readTable(path, SITE_COLUMNS, options);
  return parseRows(table, siteRowSchema).map(({ value }) => value);
}

async function createWorkbook(sheets: Record<string, any[][]>) {
  const blob = await writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBlob();
  return createFile('table.xlsx', Buffer.from(await blob.arrayBuffer()));
}

/** Returns a workbook with the sites' header, followed by `rowXml`. */
async function createWorkbookWithRow(rowXml: string) {
  const entries = unzipSync(
    readFileSync(await createWorkbook({ A: [HEADER.split(';')] })),
  );
  const name = 'xl/worksheets/sheet1.xml';
  entries[name] = strToU8(
    strFromU8(entries[name]!).replace('</sheetData>', `${rowXml}</sheetData>`),
  );
  return createFile('table.xlsx', Buffer.from(zipSync(entries)));
}

describe('a CSV file', () => {
  it.each([
    ['semicolons and decimal commas', `${HEADER}\n${ROW}`],
    [
      'commas and English headers',
      'Site,Address,Latitude,Longitude\nKita Löwenzahn,"Gartenstraße 12, Augsburg",48.371,10.891',
    ],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(';', '\t')],
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['UTF-16', Buffer.from(`\uFEFF${HEADER}\n${ROW}`, 'utf16le')],
    ['a title above the header', `Objekte, Stand Januar\n\n${HEADER}\n${ROW}`],
    ['empty rows', `${HEADER}\n;;;\n\n${ROW}\n;;;\n`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['other letter case', ` OBJEKT ;adresse;BREITENGRAD;laengengrad\n${ROW}`],
    ['decomposed umlauts', `${HEADER}\n${ROW}`.normalize('NFD')],
    ['an unknown column', `${HEADER};Kunde\n${ROW};Stadt`],
  ])('with %s gives the same site', async (_, content) => {
    expect(await readSites(createFile('sites.csv', content))).toEqual([SITE]);
  });

  const windowsContent = Buffer.from(`${HEADER}\n${ROW}`, 'latin1');

  it('in Windows-1252 is read with that encoding', async () => {
    const path = createFile('sites.csv', windowsContent);
    expect(await readSites(path, { encoding: 'windows-1252' })).toEqual([SITE]);
  });

  it('in Windows-1252 is not misread as UTF-8', async () => {
    await expect(
      readSites(createFile('sites.csv', windowsContent)),
    ).rejects.toThrow('--encoding windows-1252');
  });

  it('with an unquoted delimiter in a cell is refused', async () => {
    const path = createCsvFile(
      'Objekt,Adresse',
      'Kita,Gartenstraße 12, Augsburg',
    );
    await expect(readSites(path)).rejects.toThrow(
      'row 2: The value "Augsburg" has no column header',
    );
  });

  it('with an unclosed quote is refused', async () => {
    const path = createCsvFile(
      'Objekt;Adresse',
      'Kita;"Gartenstraße',
      'Praxis;Markt',
    );
    await expect(readSites(path)).rejects.toThrow('Invalid CSV');
  });

  it('without a required column names that column', async () => {
    await expect(
      readSites(createCsvFile('Objekt;Ort', 'Kita;Augsburg')),
    ).rejects.toThrow('"Adresse" or "Address"');
  });

  it('with two columns of one meaning is refused', async () => {
    await expect(
      readSites(createCsvFile('Objekt;Adresse;Anschrift', 'A;B;C')),
    ).rejects.toThrow('column "Anschrift"');
  });

  it('has each invalid cell reported with file, row, column and cause', async () => {
    const path = createCsvFile(
      'Objekte',
      HEADER,
      '',
      'Kita;;;',
      'Praxis;Markt;Nord;10',
    );
    await expect(readSites(path)).rejects.toThrow(
      `${path}, row 4, column "Adresse": A value is required.\n` +
        `${path}, row 5, column "Breitengrad": "Nord" is not a decimal number from -90 to 90.`,
    );
  });

  it.each([
    ['one coordinate alone', 'Kita;Weg;48,3;', 'both latitude and longitude'],
    ['swapped coordinates', 'Kita;Weg;10,9;48,3', 'swapped'],
  ])('with %s is refused', async (_, row, message) => {
    await expect(readSites(createCsvFile(HEADER, row))).rejects.toThrow(
      message,
    );
  });

  it('over 20 MB is refused', async () => {
    const path = createCsvFile(HEADER);
    truncateSync(path, MAX_FILE_BYTES + 1);
    await expect(readSites(path)).rejects.toThrow('the limit is 20 MB');
  });

  it('with 200,001 rows is refused', async () => {
    const path = createCsvFile('Objekt;Adresse', 'A;B\n'.repeat(200_001));
    await expect(readSites(path)).rejects.toThrow('more than 200000 rows');
  });
});

describe('a workbook', () => {
  const siteRows = [HEADER.split(';'), Object.values(SITE)];

  it('is read from the sheet that has the required columns', async () => {
    const path = await createWorkbook({
      Info: [['Stand Januar']],
      Objekte: siteRows,
    });
    expect(await readSites(path)).toEqual([SITE]);
  });

  it('with two such sheets needs a choice', async () => {
    const path = await createWorkbook({ Nord: siteRows, Süd: siteRows });
    await expect(readSites(path)).rejects.toThrow('Choose one with --sheet');
  });

  it('is read from the chosen sheet', async () => {
    const path = await createWorkbook({
      Nord: [HEADER.split(';'), ['A', 'B']],
      Süd: siteRows,
    });
    expect(await readSites(path, { sheet: 'Süd' })).toEqual([SITE]);
  });

  it('gives date and time cells as Excel shows them', async () => {
    const toTimeCell = (minutes: number) => ({
      value: minutes / 1440,
      format: 'hh:mm',
    });
    const dateCell = { value: new Date('2027-03-28'), format: 'dd.mm.yyyy' };
    const path = await createWorkbook({
      Plan: [
        ['Objekt', 'Benutzername', 'Datum', 'Beginn', 'Ende'],
        [
          'Kita',
          'anna',
          dateCell,
          toTimeCell(6 * 60 + 10),
          toTimeCell(24 * 60),
        ],
      ],
    });
    const [row] = parseRows(
      await readTable(path, SHIFT_COLUMNS),
      createShiftRowSchema(nameCell, nameCell),
    );
    expect(row?.value).toMatchObject({
      shift: { start: '06:10', end: '00:00' },
      schedule: { from: '2027-03-28' },
    });
  });

  it('has a failed formula reported, not read as an empty cell', async () => {
    const path = await createWorkbookWithRow(
      '<row r="5"><c r="C5" t="e"><v>#N/A</v></c></row>',
    );
    await expect(readSites(path)).rejects.toThrow(
      'row 5, column "Breitengrad": #N/A is the error value of a formula.',
    );
  });

  it('with a value in a distant cell is refused before its cells are allocated', async () => {
    const path = await createWorkbookWithRow(
      '<row r="100000"><c r="XFD100000"><v>1</v></c></row>',
    );
    await expect(readSites(path)).rejects.toThrow(
      'row 100000 and column 16384',
    );
  });

  it('that is no workbook is refused', async () => {
    await expect(readSites(createFile('sites.xlsx', HEADER))).rejects.toThrow(
      'is no XLSX workbook',
    );
  });
});
