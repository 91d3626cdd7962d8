import { getCatalog } from "../../../i18n/getCatalog.js";
import type { ReportRow, ReportSummary } from "../schemas.js";
import { listColumns } from "./columns.js";
import { describeReport, formatHours } from "./describeReport.js";
import type { ReportRun } from "./ReportRun.js";

interface TableColumn {
  header: string;
  /** Also the CSS class of the column's cells. */
  key: string;
}

const MAX_PORTRAIT_COLUMN_COUNT = 7;
/** WebKit prints `thead` on the first page only, so it also shows a header after this many rows. */
const HEADER_INTERVAL_ROW_COUNT = 15;

const STYLES = `
  body { margin: 0; font: 10pt/1.35 Inter, system-ui, sans-serif; color: #1c1917; }
  h1 { margin: 4pt 0 2pt; font-size: 22pt; letter-spacing: -0.02em; color: #4e3629; }
  h2 { margin: 20pt 0 2pt; font-size: 12pt; color: #4e3629; break-after: avoid; }
  h1, p, td { overflow-wrap: anywhere; }
  p { margin: 2pt 0; color: #635c57; }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; font-variant-numeric: tabular-nums; }
  thead { display: table-header-group; }
  .repeatedHeader { display: none; }
  @supports (font: -apple-system-body) { .repeatedHeader { display: table-row; } }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 10pt 5pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #e7e5e4; }
  th { color: #635c57; border-bottom: 1pt solid #524646; }
  th:last-child, td:last-child { padding-right: 0; }
  .facility { font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: #a34f00; }
  .period { font-size: 13pt; font-weight: 600; color: #1c1917; }
  .totals { margin: 14pt 0; table-layout: fixed; border-top: 2pt solid #ea7600; }
  .totals td { padding: 10pt 0; color: #635c57; }
  .totals strong { display: block; font-size: 20pt; color: #1c1917; }
  .hours, .visitCount { text-align: right; }
  .hours, .checkedIn, .checkedOut { white-space: nowrap; }
`;

export function renderPrintHtml(run: ReportRun, summary: ReportSummary, rows: ReportRow[]): string {
  const catalog = getCatalog(run.locale).reports;
  if (rows.length === 0) return renderDocument(run, summary, `<p>${catalog.noVisits}</p>`);

  const cellRows = rows.map(({ cells }) => cells);
  const visitTable = renderTable(catalog.totals.visitCount, listColumns(run), cellRows);
  return renderDocument(run, summary, renderVendorTable(run, summary) + visitTable);
}

export function renderMailHtml(run: ReportRun, summary: ReportSummary): string {
  const catalog = getCatalog(run.locale).reports;
  const contentHtml =
    summary.totals.visitCount === 0
      ? `<p>${catalog.noVisits}</p>`
      : `<p>${catalog.attachmentNote}</p>${renderVendorTable(run, summary)}`;
  return renderDocument(run, summary, contentHtml);
}

function renderDocument(run: ReportRun, summary: ReportSummary, contentHtml: string): string {
  const { periodText, filterText, timeText, totals } = describeReport(run, summary);
  const orientation = run.columns.length > MAX_PORTRAIT_COLUMN_COUNT ? "landscape" : "portrait";
  const totalCells = totals.map(
    ({ label, value }) => `<td><strong>${value}</strong> ${label}</td>`,
  );

  return `<!doctype html>
    <html lang="${run.locale}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(run.name)}</title>
        <style>${STYLES}</style>
        <style>@page { size: ${orientation}; margin: 14mm; }</style>
      </head>
      <body>
        <p class="facility">${escapeHtml(run.facilityName)}</p>
        <h1>${escapeHtml(run.name)}</h1>
        <p class="period">${escapeHtml(periodText)}</p>
        <p>${escapeHtml(filterText)}</p>
        <p>${escapeHtml(timeText)}</p>
        <table class="totals"><tr>${totalCells.join("")}</tr></table>
        ${contentHtml}
      </body>
    </html>`;
}

function renderVendorTable({ locale }: ReportRun, { hoursByVendor }: ReportSummary): string {
  const catalog = getCatalog(locale).reports;
  const columns = [
    { key: "vendor", header: catalog.columns.vendor },
    { key: "visitCount", header: catalog.totals.visitCount },
    { key: "hours", header: catalog.columns.hours },
  ];
  const rows = hoursByVendor.map(({ vendorName, visitCount, hours }) => [
    vendorName,
    String(visitCount),
    formatHours(hours),
  ]);
  return renderTable(catalog.hoursByVendor, columns, rows);
}

function renderTable(title: string, columns: TableColumn[], rows: ReportRow["cells"][]): string {
  const headerCells = columns
    .map(({ key, header }) => `<th class="${key}">${header}</th>`)
    .join("");
  const bodyRows = rows.map((cells, index) => {
    const hasHeader = index > 0 && index % HEADER_INTERVAL_ROW_COUNT === 0;
    const headerRow = hasHeader ? `<tr class="repeatedHeader">${headerCells}</tr>` : "";
    return headerRow + renderRow(columns, cells);
  });
  return `<h2>${title}</h2>
    <table>
      <thead><tr>${headerCells}</tr></thead>
      <tbody>${bodyRows.join("\n")}</tbody>
    </table>`;
}

function renderRow(columns: TableColumn[], cells: ReportRow["cells"]): string {
  const elements = columns.map(
    ({ key }, index) => `<td class="${key}">${escapeHtml(cells[index] ?? "")}</td>`,
  );
  return `<tr>${elements.join("")}</tr>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
