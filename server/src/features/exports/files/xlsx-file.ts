// The workbook's parts are written here because write-excel-file needs every row in memory.
import type { Sheet } from './sheet.ts';
import { escapeText, NUMBER_FORMATS } from './xlsx-cells.ts';
import { SPREADSHEET_NAMESPACE, streamWorksheet } from './xlsx-worksheet.ts';
import { streamZip, type ZipEntry } from './zip-file.ts';

/** Excel's limit, less the header row. */
export const MAX_XLSX_ROWS = 1_048_575;

const MAX_SHEET_NAME_LENGTH = 31;
const FIRST_CUSTOM_FORMAT_ID = 164;
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MEDIA_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_MEDIA_TYPE = `${MEDIA_TYPE_PREFIX}.sheet`;

/** `path` is relative to the directory of the part that refers to this one. */
interface Part extends ZipEntry {
  type: 'officeDocument' | 'worksheet' | 'styles';
}

/** One style for each number format, followed by the header's. */
function renderStyles(): string {
  const formats = NUMBER_FORMATS.map(
    (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${code}"/>`,
  );
  const styles = NUMBER_FORMATS.map(
    (_, index) =>
      `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`,
  );
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <numFmts count="${formats.length}">${formats.join('')}</numFmts>
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${styles.length + 1}">
      ${styles.join('')}
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

function renderWorkbook(sheets: readonly Sheet[]): string {
  const elements = sheets.map(({ name }, index) => {
    const sheetName = escapeText(name.slice(0, MAX_SHEET_NAME_LENGTH));
    return `<sheet name="${sheetName}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
  });
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets>${elements.join('')}</sheets>
  </workbook>`;
}

function renderRelationships(targets: Part[]): string {
  const elements = targets.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function renderContentTypes(workbookParts: Part[]): string {
  const elements = workbookParts.map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${MEDIA_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${MEDIA_TYPE_PREFIX}.sheet.main+xml"/>
    ${elements.join('')}
  </Types>`;
}

export function streamXlsx(sheets: readonly Sheet[]): AsyncGenerator<Uint8Array> {
  const workbook: Part = {
    type: 'officeDocument',
    path: 'xl/workbook.xml',
    chunks: [renderWorkbook(sheets)],
  };
  const worksheets = sheets.map((sheet, index): Part => ({
    type: 'worksheet',
    path: `worksheets/sheet${index + 1}.xml`,
    chunks: streamWorksheet(sheet),
  }));
  const workbookParts: Part[] = [
    ...worksheets,
    { type: 'styles', path: 'styles.xml', chunks: [renderStyles()] },
  ];
  const entries: ZipEntry[] = [
    { path: '[Content_Types].xml', chunks: [renderContentTypes(workbookParts)] },
    { path: '_rels/.rels', chunks: [renderRelationships([workbook])] },
    workbook,
    { path: 'xl/_rels/workbook.xml.rels', chunks: [renderRelationships(workbookParts)] },
    ...workbookParts.map(({ path, chunks }) => ({ path: `xl/${path}`, chunks })),
  ];
  // Some spreadsheet programs cannot open a Zip64 file.
  return streamZip(entries, { zip64: false });
}
