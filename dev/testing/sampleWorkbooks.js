import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

// The style at index 1 is Excel's short date.
const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`;

function formatCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${(value - new Date('1899-12-30')) / MS_PER_DAY}</v></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${reference}"><v>${value}</v></c>`;
  }
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function formatRow(values, rowIndex) {
  const cells = values.map((value, index) =>
    formatCell(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

function formatSheet({ rows, mergedRanges = [], extraRowsXml = '' }) {
  const ranges = mergedRanges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return `<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetData>${rows.map(formatRow).join('')}${extraRowsXml}</sheetData>
    ${ranges && `<mergeCells>${ranges}</mergeCells>`}
  </worksheet>`;
}

/**
 * Returns the bytes of a minimal XLSX file. Each of `sheets` is `{ name?, rows, mergedRanges?, extraRowsXml? }`,
 * and a row holds up to 26 strings, numbers and dates.
 */
export function createWorkbook(...sheets) {
  const sheetTags = sheets.map(
    ({ name = 'Feuil1' }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipTags = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipTags.join('')}</Relationships>`],
    ['xl/styles.xml', STYLES],
    ...sheets.map((sheet, index) => [`xl/worksheets/sheet${index}.xml`, formatSheet(sheet)]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))));
}
