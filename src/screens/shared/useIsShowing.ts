import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether the screen can be seen: it is on top, or under nothing but sheets. */
export function useIsShowing(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes.filter(route => !route.name.endsWith('Sheet')).at(-1)?.key === key,
  );
}
