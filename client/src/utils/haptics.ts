import * as Haptics from 'expo-haptics';

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
