import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackRoute` when the screen is the first of its stack. */
export function closeScreen(fallbackRoute: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackRoute);
}
