import { globSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { t } from '../../mobile/src/i18n';
import { ROUTES, TABS } from '../../mobile/src/navigation/areas';
import renderApp from './support/renderApp';

const OPTIONS_BY_STAGE = {
  signedOut: { uid: null },
  noFamily: {
    documents: { 'accounts/ann': { address: 'ann@example.com', status: 'active', familyId: null } },
  },
  member: {},
};
const INITIAL_ROUTE_NAMES = ['Welcome', 'Begin'];

// An area's index.js declares its routes, so it does not count as a reference to them.
const appSource = globSync('mobile/src/{screens,components,hooks}/**/*.js')
  .filter((path) => !path.endsWith('index.js'))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

// Each area's own file renders its screens with data. Here an id in a path matches no document.
test.each([...TABS, ...ROUTES])('$name renders from its link', async ({ path, stages = ['member'] }) => {
  await renderApp({ path: path.replace(/:\w+\??/g, 'missing'), ...OPTIONS_BY_STAGE[stages[0]] });
  await screen.findAllByRole('button');
  expect(screen.queryByText(t('crash.title'))).toBeNull();
});

test('every navigation target is a route', () => {
  const routeNames = ['Home', ...[...TABS, ...ROUTES].map(({ name }) => name)];
  const targetPattern =
    /(?:navigation\.(?:navigate|push|replace|popTo)\(|[rR]outeName(?:=|: ))['"](\w+)['"]/g;
  const targets = [...appSource.matchAll(targetPattern)].map(([, name]) => name);
  expect(targets.filter((name) => !routeNames.includes(name))).toEqual([]);
});

test('every route except the initial ones is referenced by a screen', () => {
  const unreferencedRoutes = ROUTES.filter(({ name }) => !new RegExp(`['"]${name}['"]`).test(appSource));
  expect(
    unreferencedRoutes.map(({ name }) => name).filter((name) => !INITIAL_ROUTE_NAMES.includes(name)),
  ).toEqual([]);
});
