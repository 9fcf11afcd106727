import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '../context/ToastContext';

/**
 * Shows `message` and goes back once `mutation` has succeeded. An effect rather than a callback,
 * so that `DiscardChangesSheet` has already been told that nothing is unsaved.
 */
export function useLeaveOnSuccess({ isSuccess }: { isSuccess: boolean }, message: string): void {
  const navigation = useNavigation();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isSuccess) return;
    showToast(message);
    navigation.goBack();
  }, [isSuccess, message, navigation, showToast]);
}
