export function isPlaybackAllowed(): boolean {
  return true;
}
