/** Browsers reject sound and vibration until the user has interacted with the page. */
export function isPlaybackAllowed(): boolean {
  return navigator.userActivation.hasBeenActive;
}
