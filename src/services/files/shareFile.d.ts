/** Resolves false if the user cancels. */
export type ShareFile = (url: string, mimeType: string) => Promise<boolean>;

/** Metro takes the `.ios` or the `.android` file. */
export const shareFile: ShareFile;
