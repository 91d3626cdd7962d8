/** Phones decode QR codes natively, so only the browser's implementation has work to do. */
export function configureQrDecoder(): void {}
