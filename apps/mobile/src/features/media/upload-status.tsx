import { Banner, Progress } from "@fingerpost/ui";
import { type ReactNode, useCallback, useEffect } from "react";

import { useApi } from "../../lib/api";
import { useOnline } from "../../lib/online";
import { usePageId } from "../../lib/page-id";
import { errorMessage } from "../../lib/show-error";
import { uploadPicture, useUpload } from "./upload-pictures";

/** Sends a picked picture while its form is still being filled in, and says how that is going. */
export function UploadStatus({ address }: { address: string }): ReactNode {
  const api = useApi();
  const pageId = usePageId();
  const isOnline = useOnline();
  const upload = useUpload(address);

  // A failure is shown from `upload`.
  const send = useCallback(
    () => void uploadPicture(api, pageId, address).catch(() => undefined),
    [api, pageId, address],
  );
  useEffect(send, [send, isOnline]);

  if (upload?.status === "sending") return <Progress label="Uploading" value={upload.share} />;
  if (upload?.status !== "failed") return null;
  if (!isOnline) {
    return (
      <Banner icon="cloud-off" message="Kept on this device. It uploads when you reconnect." />
    );
  }
  return (
    <Banner
      tone="warning"
      title="Not uploaded yet"
      message={errorMessage(upload.error)}
      action={{ label: "Retry", onPress: send }}
    />
  );
}
