import { useRoute } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves the calling screen, and any screen that it opened beside it. */
export function useGoBack() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex((route) => route.key === key);
    if (routeIndex > 0) router.dismiss(routes.length - routeIndex);
    // A link can open a screen with none beneath it.
    else if (routeIndex === 0) router.replace('/');
  };
}
