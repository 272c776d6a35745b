export function createUploadForm(fieldName: string, content: Buffer): FormData {
  const form = new FormData();
  form.append(fieldName, new Blob([new Uint8Array(content)]), 'upload');
  return form;
}
