import { createElement, use, type ComponentType, type ReactElement } from 'react';

type Screens = typeof import('../screens/onDemand');

const components = new Map<keyof Screens, unknown>();
let loading: Promise<Screens> | undefined;
let loaded: Screens | undefined;

export function loadScreens(): Promise<Screens> {
  loading ??= import('../screens/onDemand').then((screens) => (loaded = screens));
  return loading;
}

/** Loads the rest of the app once the first screen has had time to show. A failure is left to the first real need. */
export function loadScreensSoon(): () => void {
  const timer = setTimeout(() => void loadScreens().catch(() => (loading = undefined)), 1000);
  return () => clearTimeout(timer);
}

/** Unlike `lazy`, it shows code that is already here at once, with no spinner first. */
export function screenNamed<Name extends keyof Screens>(name: Name): Screens[Name] {
  const OnDemand = (props: object): ReactElement =>
    createElement((loaded ?? use(loadScreens()))[name] as ComponentType, props);
  if (!components.has(name)) components.set(name, OnDemand);
  return components.get(name) as Screens[Name];
}
