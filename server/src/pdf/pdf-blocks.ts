// Node does not run JSX, so elements are created by function calls.
import { Link, Text, View } from '@react-pdf/renderer';
import { createElement, type ReactElement } from 'react';
import { linkWebAddresses } from '../format/web-addresses.ts';
import type { PdfBlock, PdfLine, PdfTable } from './pdf-document.ts';
import { styles } from './pdf-styles.ts';

/** A table starts on a new page unless this much room is left, in points. */
const MIN_TABLE_START_HEIGHT = 70;

function renderLine({ text, style }: PdfLine): ReactElement {
  const parts = linkWebAddresses(text, (url) =>
    createElement(Link, { src: url, style: styles.link }, url),
  );
  return createElement(Text, { style: style && styles[style] }, ...parts);
}

function renderCells({ columns }: PdfTable, texts: string[]): ReactElement[] {
  return columns.map(({ flex, isNumeric }, index) =>
    createElement(Text, { style: [{ flex }, isNumeric ? styles.numeric : {}] }, texts[index]),
  );
}

function renderTable(table: PdfTable): ReactElement[] {
  const columnTitles = table.columns.map((column) => column.title);
  // A fixed element repeats on every page that its parent spans.
  const header = createElement(
    View,
    { fixed: true },
    table.title ? renderLine({ text: table.title, style: 'heading' }) : null,
    createElement(View, { style: [styles.row, styles.muted] }, ...renderCells(table, columnTitles)),
  );
  const rows = table.rows.map((texts) =>
    createElement(View, { style: styles.row, wrap: false }, ...renderCells(table, texts)),
  );
  return [
    createElement(View, { minPresenceAhead: MIN_TABLE_START_HEIGHT }),
    createElement(View, { style: styles.block }, header, ...rows),
  ];
}

function renderTotalRow({
  label,
  value,
  isStrong,
}: {
  label: string;
  value: string;
  isStrong?: boolean;
}): ReactElement {
  return createElement(
    View,
    { style: [styles.totalRow, isStrong ? styles.heading : {}] },
    createElement(Text, { style: styles.fill }, label),
    createElement(Text, null, value),
  );
}

function renderColumn(lines: PdfLine[]): ReactElement {
  return createElement(View, { style: styles.fill }, ...lines.map(renderLine));
}

export function renderBlock(block: PdfBlock): ReactElement[] {
  switch (block.type) {
    case 'text':
      return [createElement(View, { style: styles.block }, ...block.lines.map(renderLine))];
    case 'columns':
      return [createElement(View, { style: styles.columns }, ...block.columns.map(renderColumn))];
    case 'totals':
      return [
        createElement(
          View,
          { style: styles.totals, wrap: false },
          ...block.rows.map(renderTotalRow),
        ),
      ];
    case 'table':
      return renderTable(block);
  }
}
