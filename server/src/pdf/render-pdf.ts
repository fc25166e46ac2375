// Runs in a worker thread; see `send-pdf.ts`.
import { PDFDocument } from '@cantoo/pdf-lib';
import { splitIntoChunks } from '@crm/domain/collections';
import { Document, Image, Page, renderToBuffer, Text, View } from '@react-pdf/renderer';
import { createElement, type ReactElement } from 'react';
import { renderBlock } from './pdf-blocks.ts';
import type { PdfBlock, PdfDocument } from './pdf-document.ts';
import { styles } from './pdf-styles.ts';

const LETTER_REGIONS = new Set(['US', 'CA', 'MX', 'PH', 'CL', 'CO']);
const MAX_ROWS_PER_SECTION = 200;

function splitLongTable(block: PdfBlock): PdfBlock[] {
  if (block.type !== 'table' || block.rows.length === 0) return [block];
  return splitIntoChunks(block.rows, MAX_ROWS_PER_SECTION).map((rows) => ({ ...block, rows }));
}

/** Sections are rendered separately, because layout takes quadratic time and 100 KB a row. */
function splitIntoSections(blocks: PdfBlock[]): PdfBlock[][] {
  const sections: PdfBlock[][] = [[]];
  let rowCount = 0;
  for (const block of blocks.flatMap(splitLongTable)) {
    if (block.type === 'table') {
      if (rowCount >= MAX_ROWS_PER_SECTION) {
        sections.push([]);
        rowCount = 0;
      }
      rowCount += block.rows.length;
    }
    sections.at(-1)?.push(block);
  }
  return sections;
}

function renderBrand({ brandName, logo }: PdfDocument): ReactElement {
  return createElement(
    View,
    { style: styles.brand },
    logo &&
      createElement(Image, {
        style: styles.logo,
        src: { data: Buffer.from(logo.bytes), format: logo.format },
      }),
    createElement(Text, { style: styles.brandName }, brandName),
  );
}

function renderFooter({ title }: PdfDocument, pageOffset: number): ReactElement {
  return createElement(
    View,
    { style: styles.footer, fixed: true },
    createElement(Text, { style: styles.footerTitle }, title),
    createElement(Text, { render: ({ pageNumber }) => `Page ${pageOffset + pageNumber}` }),
  );
}

function renderSection(
  document: PdfDocument,
  blocks: PdfBlock[],
  pageOffset: number,
): Promise<Uint8Array> {
  const page = createElement(
    Page,
    { size: LETTER_REGIONS.has(document.region) ? 'LETTER' : 'A4', style: styles.page },
    renderFooter(document, pageOffset),
    pageOffset === 0 && renderBrand(document),
    ...blocks.flatMap(renderBlock),
  );
  return renderToBuffer(createElement(Document, null, page));
}

export async function renderPdf(document: PdfDocument): Promise<Uint8Array> {
  const output = await PDFDocument.create();
  output.setTitle(document.title);
  output.setAuthor(document.brandName);
  for (const blocks of splitIntoSections(document.blocks)) {
    const section = await PDFDocument.load(
      await renderSection(document, blocks, output.getPageCount()),
    );
    for (const page of await output.copyPages(section, section.getPageIndices()))
      output.addPage(page);
  }
  return output.save();
}
