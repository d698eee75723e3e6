import axios from "axios";

export function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener("load", () => resolve(reader.result as string));
    reader.addEventListener("error", () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

export async function fetchAsDataUrl(url: string, timeoutMs?: number): Promise<string> {
  const { data } = await axios.get<Blob>(url, { responseType: "blob", timeout: timeoutMs });
  return readAsDataUrl(data);
}
