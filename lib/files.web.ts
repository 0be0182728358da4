import type { PickedFile } from './files';

/** expo-document-picker cannot pick a directory, so both pickers use the browser's own input. */
function openFileInput(
  options: { multiple: true } | { webkitdirectory: true }
): Promise<PickedFile[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options
  );
  // Safari drops the events of an input that is not in the document.
  document.body.append(input);
  return new Promise((resolve) => {
    function handleChoice() {
      input.remove();
      resolve(
        [...(input.files ?? [])].map((file) => ({
          name: file.name,
          size: file.size,
          formValue: file,
        }))
      );
    }
    input.addEventListener('change', handleChoice);
    input.addEventListener('cancel', handleChoice);
    input.click();
  });
}

export function pickFiles(): Promise<PickedFile[]> {
  return openFileInput({ multiple: true });
}

export function pickDirectoryFiles(): Promise<PickedFile[]> {
  return openFileInput({ webkitdirectory: true });
}

export async function saveFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
