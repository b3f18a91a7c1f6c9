import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns a function that closes the caller's screen after asynchronous work. By then the user can
 * have left or covered it, and navigation.goBack would close whichever screen is on top.
 */
export function useScreenCloser(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return function closeScreen() {
    const state = navigation.getState();
    if (state?.routes.some(route => route.key === key)) {
      navigation.dispatch({ ...CommonActions.goBack(), target: state.key });
    }
  };
}
