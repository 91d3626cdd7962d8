import { toString as renderQrCode } from "qrcode";
import { i18n } from "../../i18n/i18n";
import { lightPalette } from "../../theme/palettes";
import { escapeHtml } from "../../utils/text";

interface Poster {
  facilityName: string;
  locationName: string;
  qrToken: string;
}

const STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; font-family: system-ui, sans-serif; text-align: center; color: ${lightPalette.text}; }
  header { margin-top: 8mm; font-size: 16pt; font-weight: 700; letter-spacing: 0.14em; text-transform: uppercase; color: ${lightPalette.accentText}; }
  h1 { margin: 4mm 0 2mm; font-size: 36pt; letter-spacing: -0.02em; color: ${lightPalette.heading}; }
  p { margin: 0; font-size: 18pt; overflow-wrap: anywhere; color: ${lightPalette.textSecondary}; }
  svg { display: block; width: 92mm; margin: 10mm auto; padding: 13mm; border: 2mm solid ${lightPalette.brand}; border-radius: 10mm; }
  ol { display: inline-block; margin: 0; font-size: 18pt; font-weight: 600; line-height: 1.7; text-align: left; }
  li::marker { color: ${lightPalette.accentText}; }
`;

export async function buildPosterHtml({
  facilityName,
  locationName,
  qrToken,
}: Poster): Promise<string> {
  const qrCodeSvg = await renderQrCode(qrToken, { type: "svg", margin: 0 });

  return `<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(locationName)}</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <header>${i18n.t("common.appName")}</header>
        <h1>${i18n.t("locations.poster.title")}</h1>
        <p>${escapeHtml(facilityName)} · ${escapeHtml(locationName)}</p>
        ${qrCodeSvg}
        <ol>
          <li>${i18n.t("locations.poster.openApp")}</li>
          <li>${i18n.t("locations.poster.scanCode")}</li>
          <li>${i18n.t("locations.poster.waitForSecurity")}</li>
        </ol>
      </body>
    </html>`;
}
