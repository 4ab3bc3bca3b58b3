import { lazy, type ComponentType } from 'react';

type Screens = typeof import('../screens/onDemand');

const loaded = new Map<keyof Screens, ComponentType>();

export const loadScreens = (): Promise<Screens> => import('../screens/onDemand');

/** A screen whose code loads when it is first needed. */
export function screenNamed(name: keyof Screens): ComponentType {
  const screen =
    loaded.get(name) ?? lazy(async () => ({ default: (await loadScreens())[name] as ComponentType }));
  loaded.set(name, screen);
  return screen;
}
