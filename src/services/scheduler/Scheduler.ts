export interface Notice {
  /** The day in Japan, as `YYYY-MM-DD`. */
  day: string;
  /** When to show it, in epoch milliseconds. */
  at: number;
  title: string;
  /** Plain text, which may hold anything that the user typed. */
  text: string;
  /** What a tap opens. */
  link: string;
}

export interface Scheduler {
  /** False if the phone would not show a reminder now, for any reason. */
  isPermitted(): Promise<boolean>;
  /** Prompts if the phone still allows it, and resolves as `isPermitted`. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Rejects a time that has passed. */
  schedule(notice: Notice): Promise<void>;
  /**
   * Cancels what is pending. It leaves what has been shown, and today's
   * reminder if the phone is late with it, which could not be scheduled again.
   */
  cancelAll(): Promise<void>;
  /** Removes what `cancelAll` leaves: the shown, and today's late reminder. */
  dismissShown(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: (link: string) => void): () => void;
}
