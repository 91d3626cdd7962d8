import { CSV_CONTENT_TYPE } from "../../../db/streamCsv.js";
import type { Dependencies } from "../../../dependencies.js";
import type { MailContent } from "../../../gateways/mail/MailGateway.js";
import { getCatalog } from "../../../i18n/getCatalog.js";
import type { ReportSummary } from "../schemas.js";
import { describeReport } from "./describeReport.js";
import { buildCsvFileName, streamReportCsv } from "./exportReportCsv.js";
import { renderMailHtml } from "./renderHtml.js";
import type { ReportRun } from "./ReportRun.js";
import { getReportSummary } from "./summaryQueries.js";

export async function sendReportMail(
  { database, mailGateway }: Dependencies,
  run: ReportRun,
  recipient: string,
): Promise<void> {
  const summary = await getReportSummary(database, run);
  const content = await streamReportCsv(database, run);

  try {
    await mailGateway.sendMail({
      to: recipient,
      ...renderMailText(run, summary),
      html: renderMailHtml(run, summary),
      attachments: [{ filename: buildCsvFileName(run), contentType: CSV_CONTENT_TYPE, content }],
    });
  } finally {
    // After a failure the stream may be unread, and would keep its database connection.
    content.destroy();
  }
}

function renderMailText(run: ReportRun, summary: ReportSummary): MailContent {
  const { periodText, filterText, timeText, totals } = describeReport(run, summary);
  const paragraphs = [
    [`${run.facilityName}: ${run.name}`, periodText, filterText],
    totals.map(({ label, value }) => `${label}: ${value}`),
    [getCatalog(run.locale).reports.attachmentNote, timeText],
  ];
  return {
    subject: `${run.name} · ${run.facilityName} · ${periodText}`,
    text: paragraphs.map((lines) => lines.join("\n")).join("\n\n"),
  };
}
