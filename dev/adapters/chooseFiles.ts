/** Opens the browser's file chooser. Returns [] on cancel. */
export function chooseFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    ...options,
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
