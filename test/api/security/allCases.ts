/// <reference types="vite/types/importMeta.d.ts" />

import { type IRoute } from '@leeward/core/api/route';
import { routes, type TRouteName } from '@leeward/core/api/routes';

import { type IRouteCase, type TRouteCases } from './routeCase';

interface IRouteUnderTest extends IRouteCase {
    name: string;
    route: IRoute;
}

const files = import.meta.glob<TRouteCases>('./cases/*.ts', { eager: true, import: 'cases' });

export const allCases: IRouteUnderTest[] = Object.values(files)
    .flatMap((cases) => Object.entries(cases))
    .map(([name, routeCase]) => ({ ...routeCase, name, route: routes[name as TRouteName] }));
