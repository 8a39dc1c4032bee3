import { createBrowserRouter, type RouteObject } from 'react-router';
import { LoadingIndicator } from '../ui/LoadingIndicator.tsx';
import { CoachGate } from './CoachGate.tsx';
import { ErrorPage } from './ErrorPage.tsx';
import { COACH_PAGES, PUBLIC_PAGES, type PageDefinition } from './pages.ts';

function createRoute({ path, loadComponent }: PageDefinition): RouteObject {
  return { path, lazy: { Component: loadComponent } };
}

export const router = createBrowserRouter([
  {
    errorElement: <ErrorPage />,
    hydrateFallbackElement: <LoadingIndicator />,
    children: [
      { element: <CoachGate />, children: COACH_PAGES.map(createRoute) },
      ...PUBLIC_PAGES.map(createRoute),
    ],
  },
]);
