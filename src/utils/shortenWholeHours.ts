/** "7:00 AM – 3:30 PM" becomes "7 AM – 3:30 PM". Times on a 24-hour clock are unchanged. */
export function shortenWholeHours(text: string): string {
  return text.replace(/:00(?=\s[AP]M)/g, "");
}
