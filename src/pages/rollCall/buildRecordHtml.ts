import type { RollCall, RollCallEntry } from "../../api/generated";
import { i18n } from "../../i18n/i18n";
import { lightPalette } from "../../theme/palettes";
import { escapeHtml, joinDetails } from "../../utils/text";
import { describeMark, describeOutcome, formatDuration, formatRecordTime } from "./rollCallText";

const COLUMN_KEYS = ["name", "vendor", "location", "lastMark"] as const;

const STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; font-family: system-ui, sans-serif; font-size: 11pt; color: ${lightPalette.text}; }
  header { font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${lightPalette.accentText}; }
  h1 { margin: 1mm 0 0; padding-bottom: 4mm; border-bottom: 2px solid ${lightPalette.accent}; font-size: 24pt; color: ${lightPalette.heading}; }
  h2 { margin: 7mm 0 2mm; font-size: 14pt; break-after: avoid; }
  p { margin: 1mm 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 10pt; }
  tr { break-inside: avoid; }
  th, td { padding: 2mm 2mm 2mm 0; border-bottom: 1px solid ${lightPalette.border}; text-align: left; overflow-wrap: anywhere; }
  th:first-child, th:last-child { width: 28%; }
  th { color: ${lightPalette.textSecondary}; }
`;

export function buildRecordHtml(
  rollCall: RollCall,
  facilityName: string,
  timezone: string,
): string {
  const title = i18n.t("rollCall.record.title");
  const unaccountedEntries = rollCall.entries.filter(({ isSafe }) => !isSafe);
  const safeEntries = rollCall.entries.filter(({ isSafe }) => isSafe);

  return `<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <header>${escapeHtml(facilityName)}</header>
        <h1>${title}</h1>
        <h2>${describeOutcome(rollCall).label}</h2>
        ${buildElements("p", listFacts(rollCall, timezone))}
        ${buildTable(i18n.t("rollCall.unaccounted"), unaccountedEntries, timezone)}
        ${buildTable(i18n.t("rollCall.safe"), safeEntries, timezone)}
      </body>
    </html>`;
}

function listFacts(rollCall: RollCall, timezone: string): string[] {
  const { safeCount, entryCount, startedAt, startedByName, endedAt, endedByName } = rollCall;
  const unlistedCount = entryCount - rollCall.entries.length;
  const facts = [
    i18n.t("rollCall.progress", { safeCount, entryCount }),
    `${i18n.t("rollCall.record.duration")}: ${formatDuration(rollCall.durationSeconds ?? 0)}`,
    joinDetails(
      i18n.t("rollCall.startedBy", { name: startedByName }),
      formatRecordTime(startedAt, timezone),
    ),
    joinDetails(
      endedByName && i18n.t("rollCall.endedBy", { name: endedByName }),
      endedAt && formatRecordTime(endedAt, timezone),
    ),
  ];
  if (unlistedCount > 0) facts.push(i18n.t("rollCall.otherLocations", { count: unlistedCount }));
  return facts;
}

function buildTable(title: string, entries: RollCallEntry[], timezone: string): string {
  if (entries.length === 0) return "";
  const headers = COLUMN_KEYS.map((key) => i18n.t(`rollCall.record.${key}`));
  const rows = entries.map((entry) => {
    const { employeeName, vendorName, locationName } = entry;
    const cells = [employeeName, vendorName, locationName, describeMark(entry, timezone)];
    return `<tr>${buildElements("td", cells)}</tr>`;
  });

  return `<h2>${title} (${entries.length})</h2>
    <table>
      <thead><tr>${buildElements("th", headers)}</tr></thead>
      <tbody>${rows.join("")}</tbody>
    </table>`;
}

function buildElements(tagName: string, texts: string[]): string {
  return texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join("");
}
