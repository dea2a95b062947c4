export interface System {
  /** True on Android, which stops the alarms of an app left unopened. */
  pausesUnusedApps: boolean;
  openAppSettings(): Promise<void>;
  /** Opens a page in the user's browser. */
  openUrl(url: string): Promise<void>;
  /** Makes native dialogs and the keyboard follow the app's theme. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
  onForeground(listener: () => void): () => void;
  onBackground(listener: () => void): () => void;
  /** Reports each link to the app once, including the one that launched it. */
  onLink(listener: (link: string) => void): () => void;
  /** The listener returns true if it has handled Android's Back. */
  onBackPress(listener: () => boolean): () => void;
}
