import type { StackRoutes } from '.';

// Gives `useNavigation()` the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {
      Tabs: StackRoutes['Tabs'];
    }
  }
}
