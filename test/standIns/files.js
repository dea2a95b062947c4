export function createFiles() {
  function failIfAsked() {
    if (files.failing) {
      throw new Error('The file could not be reached.');
    }
  }

  const files = {
    /** Each file that the user sent, oldest first. */
    shared: [],
    /** The names of the temporary copies that are still on the phone. */
    copies: [],
    cancelsSharing: false,
    failing: false,
    /** `{text, bytes?}`, used once. With none, the user cancels the picker. */
    nextPick: null,

    async share(file) {
      failIfAsked();
      files.copies.push(file.name);
      if (!files.cancelsSharing) {
        files.shared.push(file);
      }
      return !files.cancelsSharing;
    },

    async pick() {
      failIfAsked();
      if (!files.nextPick) {
        return null;
      }
      const {text, bytes = Buffer.byteLength(text)} = files.nextPick;
      files.nextPick = null;
      files.copies.push('picked');
      return {bytes, readText: async () => text};
    },

    async clear() {
      failIfAsked();
      files.copies = [];
    },
  };
  return files;
}
