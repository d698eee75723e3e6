import { BYTE_ORDER_MARK } from "@fingerpost/rules/csv";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

function cached(name: string, content: string, encoding: "utf8" | "base64"): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

/** Text loses its byte order mark when it is downloaded, so it is put on here. */
export async function shareCsv(name: string, lines: string): Promise<void> {
  await shareAsync(cached(name, BYTE_ORDER_MARK + lines, "utf8"), {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
}

export async function sharePng(name: string, base64: string): Promise<void> {
  await shareAsync(cached(name, base64, "base64"), { mimeType: "image/png", UTI: "public.png" });
}
