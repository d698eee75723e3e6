import { useUser } from "../../lib/session";
import { usePages } from "../pages/queries";

/**
 * Whether the account only edits other people's pages, and so has no Plan or Payments. Someone who
 * pays for a plan can always reach it. Undefined until the pages are known.
 */
export function useOnlyEdits(): boolean | undefined {
  const { plan } = useUser();
  const { data: pages, isError, isPaused } = usePages();
  if (plan !== "free") return false;
  if (!pages) return isError || isPaused ? false : undefined;
  return pages.length > 0 && pages.every(({ role }) => role === "editor");
}
