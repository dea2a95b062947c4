/** Resolves true only if the file is known to be shared. */
export type ShareFile = (url: string, mimeType: string) => Promise<boolean>;

/** Metro takes the `.ios` or the `.android` file. */
export const shareFile: ShareFile;
