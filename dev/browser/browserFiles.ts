import type {Files} from '../../src/services/files/Files';

const sharedUrls: string[] = [];

export const browserFiles: Files = {
  async share({name, mimeType, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = name;
    link.click();
    sharedUrls.push(link.href);
    return true;
  },

  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      const finish = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? {bytes: file.size, readText: () => file.text()} : null);
      };
      input.type = 'file';
      input.hidden = true;
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // A detached input can be collected while its dialog is open.
      document.body.append(input);
      input.click();
    }),

  async clear() {
    sharedUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
