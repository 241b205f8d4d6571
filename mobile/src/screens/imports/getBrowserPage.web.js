import { lazy } from 'react';
import { BROWSER_PATHS } from './paths';

const createLazyPage = (routeName) =>
  lazy(async () => ({ default: (await import('./browserPages'))[routeName] }));

const PAGES = new Map(Object.keys(BROWSER_PATHS).map((routeName) => [routeName, createLazyPage(routeName)]));

/** Returns the page of a browser-only route. Its bundle, which contains the file readers, loads on first render. */
export default function getBrowserPage(routeName) {
  return PAGES.get(routeName);
}
