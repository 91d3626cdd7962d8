import { createHash } from "node:crypto";
import sharp from "sharp";

const BACKGROUND_COLORS = ["#DBE5EE", "#F0E4D6", "#DFEBDD", "#E8E0F0", "#F3DFDC"];
const SKIN_COLORS = ["#C68B62", "#8A5A3C", "#E8B992", "#6B4329", "#D9A47A", "#F0C9A8"];
const HAIR_COLORS = ["#2B211C", "#171311", "#6B4226", "#3D2B1F", "#8C7B6B"];
const SHIRT_COLORS = ["#35506B", "#C2571A", "#3F6149", "#574A73", "#7D3537", "#2F6F73"];

/** `back` is drawn behind the head and `front` over it. */
const HAIRSTYLES = [
  {
    back: "M29 70V38c0-15 8-23 21-23s21 8 21 23v32z",
    front: "M33 40c0-13 7-20 17-20s17 7 17 19c-2-5-5-8-9-10-6 3-14 4-21 4-2 2-3 4-4 7z",
  },
  {
    back: "",
    front: "M32 42c-1-15 6-23 18-23s19 8 18 23c-2-6-4-9-7-11-8 2-16 2-23 0-3 3-5 6-6 11z",
  },
  {
    back: "M41 17a9 8 0 1 1 18 0 9 8 0 1 1-18 0z",
    front: "M32 43c-1-15 7-23 18-23s19 8 18 23c-3-8-10-13-18-14-8 1-15 6-18 14z",
  },
  {
    back: "M27 38a23 22 0 1 1 46 0 23 20 0 1 1-46 0z",
    front: "M33 39c1-12 7-18 17-18s16 6 17 18c-5-6-10-8-17-8s-12 2-17 8z",
  },
];

/** Draws a JPEG that stands for a photograph. The same `fullName` always gives the same picture. */
export function drawPortrait(fullName: string, size: number): Promise<Buffer> {
  const digest = createHash("sha256").update(fullName).digest();
  const pickOption = <Option>(options: Option[], byteIndex: number): Option | undefined =>
    options[digest.readUInt8(byteIndex) % options.length];

  const skinColor = pickOption(SKIN_COLORS, 0);
  const hairColor = pickOption(HAIR_COLORS, 1);
  const hairstyle = pickOption(HAIRSTYLES, 2);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${pickOption(BACKGROUND_COLORS, 3)}"/>
      <path d="${hairstyle?.back}" fill="${hairColor}"/>
      <path d="M10 100c3-19 16-27 40-27s37 8 40 27z" fill="${pickOption(SHIRT_COLORS, 4)}"/>
      <path d="M42 58h16v16c-4 6-12 6-16 0z" fill="${skinColor}"/>
      <path d="M42 58h16v7c-5 4-11 4-16 0z" opacity="0.12"/>
      <ellipse cx="50" cy="44" rx="17" ry="20" fill="${skinColor}"/>
      <path d="${hairstyle?.front}" fill="${hairColor}"/>
      <path d="M43 44v1M57 44v1" stroke="#2B211C" stroke-width="2.6" stroke-linecap="round"/>
      <path d="M45 54c3 2.5 7 2.5 10 0" fill="none" stroke="#2B211C" stroke-width="1.3" stroke-linecap="round" opacity="0.7"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
