import * as Haptics from "expo-haptics";

export const haptics = {
  lift: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  tick: (): void => void Haptics.selectionAsync(),
  drop: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
