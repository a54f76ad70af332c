import { getRoleRoutes } from './routes';

function getPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Returns React Navigation's linking options. `role` is null before the user has one. */
export function getLinking(role) {
  const prefixes = ['chalkpost://'];
  if (!role) return { prefixes, config: { screens: { Welcome: 'welcome', ChooseRole: 'start' } } };

  const { tabRoutes, stackRoutes } = getRoleRoutes(role);
  const screens = { Home: { screens: getPathsByName(tabRoutes) }, ...getPathsByName(stackRoutes) };
  return { prefixes, config: { initialRouteName: 'Home', screens } };
}
