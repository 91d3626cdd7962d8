import { readFile } from "node:fs/promises";
import sharp from "sharp";

const logo = await readFile("assets/logo.svg", "utf8");
const squareLogo = logo.replace(/ rx="\d+"/, "");
const glyph = logo.replace(/<rect[^>]*>/, "");

// Android masks an adaptive icon to its central two thirds.
const paddedGlyph = glyph.replace('viewBox="0 0 64 64"', 'viewBox="-16 -16 96 96"');

const icons = [
  { fileName: "icon.png", svg: squareLogo, size: 1024 },
  { fileName: "adaptive-icon.png", svg: paddedGlyph, size: 1024 },
  { fileName: "splash-icon.png", svg: logo, size: 512 },
  { fileName: "notification-icon.png", svg: glyph, size: 96 },
  { fileName: "favicon.png", svg: logo, size: 96 },
];

for (const { fileName, svg, size } of icons) {
  await sharp(Buffer.from(svg)).resize(size).toFile(`assets/${fileName}`);
}
