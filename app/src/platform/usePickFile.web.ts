import type { PickFile } from './usePickFile';

const pickFile: PickFile = (extensions) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: extensions.join(),
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // Safari reports no choice from an input that is outside the page.
    document.body.append(input);
    input.click();
  });

export const usePickFile = () => pickFile;
