import { Banner } from "@fingerpost/ui";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useApi } from "../../lib/api";
import { useUser } from "../../lib/session";

/** What the last downgrade changed, until the owner dismisses it. */
export function PlanNotice(): ReactNode {
  const api = useApi();
  const { plan } = useUser();
  const { data, refetch } = useQuery({
    queryKey: ["plan-notice", plan],
    queryFn: () => api.getPlanNotice(),
  });
  const dismiss = useMutation({
    mutationFn: () => api.dismissPlanNotice(),
    onSuccess: () => refetch(),
  });
  if (!data?.notice || dismiss.isPending) return null;
  const { title, text } = data.notice;
  return <Banner tone="warning" title={title} message={text} onDismiss={() => dismiss.mutate()} />;
}
