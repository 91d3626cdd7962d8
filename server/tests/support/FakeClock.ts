/** Monday, January 11, 2027, 10:00 in New York. */
export const DEFAULT_TIME = "2027-01-11T15:00:00Z";

export class FakeClock {
  private currentTime = new Date(DEFAULT_TIME);

  getCurrentTime() {
    return this.currentTime;
  }

  setTime(instant: string) {
    this.currentTime = new Date(instant);
  }

  advanceTime(durationMs: number) {
    this.currentTime = new Date(this.currentTime.getTime() + durationMs);
  }
}
