/** Resolves with an empty array when the user cancels. */
export function showFileDialog(options: { multiple: boolean; accept?: string }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  // Safari fires no event on a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
