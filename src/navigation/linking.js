import { getRoleRoutes } from './routes';

function getPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

function getRoleConfig(role) {
  const { tabRoutes, stackRoutes } = getRoleRoutes(role);
  const screens = { Home: { screens: getPathsByName(tabRoutes) }, ...getPathsByName(stackRoutes) };
  return { initialRouteName: 'Home', screens };
}

const SIGN_IN_CONFIG = {
  initialRouteName: 'Welcome',
  screens: { Welcome: 'welcome', Privacy: 'privacy' },
};

/** Returns React Navigation's linking options. `role` is null before the user has one. */
export function getLinking(role) {
  return { prefixes: ['chalkpost://'], config: role ? getRoleConfig(role) : SIGN_IN_CONFIG };
}
