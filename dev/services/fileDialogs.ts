import type { BrowserFileStore } from './BrowserFileStore';

/** Opens the browser's file dialog, and resolves with the URIs of the chosen files. */
export async function chooseFiles(files: BrowserFileStore, accept: string, maxCount: number) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1 });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const chosenFiles = Array.from(input.files ?? []).slice(0, maxCount);
  return Promise.all(chosenFiles.map((file) => files.addExternalFile(file)));
}

export async function downloadFile(files: BrowserFileStore, uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await files.readBlob(uri));
  link.download = uri.slice(uri.lastIndexOf('/') + 1);
  link.click();
}
