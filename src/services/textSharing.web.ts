/** Browsers without the Web Share API open a new email instead. */
export async function shareText(message: string): Promise<void> {
  if (typeof navigator.share !== "function") {
    window.open(`mailto:?body=${encodeURIComponent(message)}`);
    return;
  }
  await navigator.share({ text: message }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
}
