import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Says a fault as it appears. Only browsers do that for the role `alert` by themselves. */
export function useSpoken(fault: string | null | undefined): void {
  useEffect(() => {
    if (fault) AccessibilityInfo.announceForAccessibility(fault);
  }, [fault]);
}
