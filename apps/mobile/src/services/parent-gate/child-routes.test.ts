import { routeModules } from '../../bundled-modules';
import { isChildRoute } from './child-routes';

it.each(['play', 'quran/[surah]', 'stories/index'])('opens %s', (routeName) => {
  expect(isChildRoute(routeName)).toBe(true);
});

it.each(['store', 'conversation/[conversationId]', 'added-later', 'quran-store'])(
  'closes %s',
  (routeName) => {
    expect(isChildRoute(routeName)).toBe(false);
  },
);

it('has no screen but onboarding outside the guarded navigator', () => {
  const unguardedPaths = routeModules.keys().filter((path) => !path.startsWith('./(main)/'));

  expect(unguardedPaths.sort()).toEqual(['./+not-found.tsx', './_layout.tsx', './onboarding.tsx']);
});
