import { Fragment, type ReactElement } from 'react';

interface ScreenLayoutProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

/**
 * Remounts a screen when `navigate` changes its params, so that a sheet opened for one call-up
 * never acts on another. `getId` is not an alternative: it reorders the native stack, after which
 * react-native-screens can stop delivering touches.
 */
export function ScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  if (route.name === 'Tabs') return children;
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}
