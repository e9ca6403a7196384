import { useNavigation, useRoute } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** Returns a function that unmounts every screen except the calling tab, so none keeps user data in its state. */
export function useUnmountOtherScreens(): () => void {
  const tabNavigation = useNavigation();
  const stackNavigation = useNavigation('/');
  const { key, name } = useRoute();
  return () => {
    stackNavigation.dispatch((state) => CommonActions.reset({ ...state, index: 0, routes: state.routes.slice(-1) }));
    // The router recreates the omitted tabs with new keys, and each mounts again when the user opens it.
    tabNavigation.dispatch(CommonActions.reset({ routes: [{ key, name }] }));
  };
}
