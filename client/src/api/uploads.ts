/** React Native's FormData takes a file on disk as this object. Elsewhere a file is a Blob. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
}

/** Options for a generated upload function, whose own serializer would send the object as JSON. */
export function buildUploadOptions(uploadFile: UploadFile): UploadOptions {
  // The generated and DOM types know only Blob.
  const file = uploadFile as Blob;
  return {
    body: { file },
    bodySerializer: () => {
      const formData = new FormData();
      formData.append("file", file);
      return formData;
    },
  };
}
