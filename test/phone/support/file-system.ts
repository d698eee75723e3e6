// As much of expo-file-system as pictures and fonts use, in memory.

import { posix } from "node:path";

/** By path. */
export const files = new Map<string, { base64: string; modificationTime?: number }>();

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = posix.join(...parts.map((part) => (typeof part === "string" ? part : part.uri)));
  }
}

export class File extends Entry {
  name = posix.basename(this.uri);
  get exists() {
    return files.has(this.uri);
  }
  info = () => files.get(this.uri)!;
  base64 = async () => this.info().base64;
  delete = () => void files.delete(this.uri);
  async move({ uri }: File) {
    files.set(uri, this.info());
    this.delete();
  }
}

export class Directory extends Entry {
  create() {}
  list = () =>
    [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
}

export const Paths = { document: new Directory("/documents"), basename: posix.basename };
