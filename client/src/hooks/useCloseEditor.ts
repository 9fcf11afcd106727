import { CommonActions, useNavigation } from '@react-navigation/native';

import { useShowToast } from '../context/ToastContext';
import type { RootNavigation } from '../navigation/routes';

/** Returns a function that shows `message` and returns to the previous screen after a save. */
export function useCloseEditor(): (message: string) => void {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useShowToast();

  return (message) => {
    showToast(message);
    // Not `goBack`, for which `DiscardChangesSheet` would ask about input that is now saved.
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, routes: state.routes.slice(0, -1), index: state.index - 1 }),
    );
  };
}
