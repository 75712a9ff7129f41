/** Frees spent bytes now, and whatever shares their buffer. An engine would let 100 MB pile up first. */
export function release({ buffer }: Uint8Array): void {
  try {
    (buffer as ArrayBuffer).transfer(0);
  } catch {
    // An engine may lack `transfer`, or refuse it for native memory. Its collector then does this.
  }
}
