/** Opens the browser's file chooser; the result is empty when the user cancels. */
export function chooseFiles(mimeTypes: string[], isMultiple: boolean): Promise<File[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = mimeTypes.join(",");
  input.multiple = isMultiple;
  input.hidden = true;
  // A detached input can be garbage collected while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
