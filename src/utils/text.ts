/** Joins the parts that are present, as in "Brightline Cleaning · Day crew". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? fullName;
}

export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

/** Turns a user's text into a file name that every platform accepts. */
export function buildFileName(title: string, extension: string): string {
  const words = title.slice(0, 60).match(/[\p{L}\p{N}]+/gu) ?? ["gatewell"];
  return `${words.join("-")}.${extension}`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
