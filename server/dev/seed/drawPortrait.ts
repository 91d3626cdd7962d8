import sharp from "sharp";
import { findEmployee } from "./findEmployee.js";
import { SAMPLE_VENDORS } from "./sampleVendors.js";

const BACKGROUND_COLORS = ["#DBE5EE", "#F0E4D6", "#DFEBDD", "#E8E0F0", "#F3DFDC"];
const SHIRT_COLORS = ["#35506B", "#3F6149", "#C2571A", "#574A73", "#2F6F73", "#7D3537"];
const SKIN_COLORS = ["#F0C9A8", "#E8B992", "#D9A47A", "#C68B62", "#96633F", "#7A4E31"];
/** By the same index as SKIN_COLORS. */
const HAIR_COLORS = ["#8A5A2B", "#171311", "#3D2B1F", "#2B211C", "#171311", "#171311"];

/** `back` is drawn behind the head and `front` over it. */
const HAIRSTYLES = {
  long: {
    back: "M29 70V38c0-15 8-23 21-23s21 8 21 23v32z",
    front: "M33 40c0-13 7-20 17-20s17 7 17 19c-2-5-5-8-9-10-6 3-14 4-21 4-2 2-3 4-4 7z",
  },
  short: {
    back: "",
    front: "M32 42c-1-15 6-23 18-23s19 8 18 23c-2-6-4-9-7-11-8 2-16 2-23 0-3 3-5 6-6 11z",
  },
  bun: {
    back: "M41 17a9 8 0 1 1 18 0 9 8 0 1 1-18 0z",
    front: "M32 43c-1-15 7-23 18-23s19 8 18 23c-3-8-10-13-18-14-8 1-15 6-18 14z",
  },
  curly: {
    back: "M27 38a23 22 0 1 1 46 0 23 20 0 1 1-46 0z",
    front: "M33 39c1-12 7-18 17-18s16 6 17 18c-5-6-10-8-17-8s-12 2-17 8z",
  },
};

const SAMPLE_EMPLOYEES = SAMPLE_VENDORS.flatMap(({ employees }) => employees);

/** Draws a JPEG that stands for the photograph of the sample employee named `fullName`. */
export function drawPortrait(fullName: string, size: number): Promise<Buffer> {
  const employee = findEmployee(SAMPLE_EMPLOYEES, fullName);
  const index = SAMPLE_EMPLOYEES.indexOf(employee);
  const backgroundColor = BACKGROUND_COLORS[index % BACKGROUND_COLORS.length];
  const shirtColor = SHIRT_COLORS[index % SHIRT_COLORS.length];
  const skinColor = SKIN_COLORS[employee.skinTone];
  const hairColor = HAIR_COLORS[employee.skinTone];
  const hairstyle = HAIRSTYLES[employee.hairstyle];

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${backgroundColor}"/>
      <path d="${hairstyle.back}" fill="${hairColor}"/>
      <path d="M10 100c3-19 16-27 40-27s37 8 40 27z" fill="${shirtColor}"/>
      <path d="M42 58h16v16c-4 6-12 6-16 0z" fill="${skinColor}"/>
      <path d="M42 58h16v7c-5 4-11 4-16 0z" opacity="0.12"/>
      <ellipse cx="50" cy="44" rx="17" ry="20" fill="${skinColor}"/>
      <path d="${hairstyle.front}" fill="${hairColor}"/>
      <g fill="none" stroke="#1F1612" stroke-linecap="round">
        <path d="M43 44v.6M57 44v.6" stroke-width="2.6"/>
        <path d="M39.5 40q3-1.8 6.5-.5M54 39.5q3.5-1.3 6.5.5" stroke-width="1.1" opacity="0.75"/>
        <path d="M48.2 50.5q1.8 1.2 3.6 0" stroke-width="0.9" opacity="0.3"/>
        <path d="M45.5 55q4.5 3 9 0" stroke-width="1.2" opacity="0.65"/>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
