import { Directory, File, Paths } from "expo-file-system";

// The system may empty the cache folder, where the picker leaves its files, at any time.
function folder(): Directory {
  return new Directory(Paths.document, "unsent-pictures");
}

function fileFor(address: string): File {
  return new File(folder(), Paths.basename(address, ".webp"));
}

/** Keeps a picked picture on the device until the edit that uses it has been sent. */
export async function keepPicture(address: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(fileFor(address));
}

/** A `data:` address, the one kind that the preview's WebView may load from the device. */
export async function keptPictureUri(address: string): Promise<string | null> {
  const file = fileFor(address);
  // Decoders tell a PNG from a JPEG by its bytes.
  return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
}

export async function keptPictureForm(address: string): Promise<FormData | null> {
  const { exists, uri, name } = fileFor(address);
  if (!exists) return null;
  const form = new FormData();
  // React Native's FormData takes a description of a file in place of a Blob.
  form.append("file", { uri, name, type: "application/octet-stream" } as unknown as Blob);
  return form;
}

export async function dropPicture(address: string): Promise<void> {
  const file = fileFor(address);
  if (file.exists) file.delete();
}

export async function dropPicturesKeptBefore(timeMs: number): Promise<void> {
  for (const file of folder().list()) {
    if ((file.info().modificationTime ?? timeMs) < timeMs) file.delete();
  }
}
