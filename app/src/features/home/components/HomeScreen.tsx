import type { ComponentType, ReactElement } from 'react';

export function HomeScreen(props: { nearbyAthletes: ComponentType }): ReactElement {
  return <props.nearbyAthletes />;
}
