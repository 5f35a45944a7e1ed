import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

export interface CurrentRoute {
  name: string;
  params?: { tab?: string; orderId?: string };
}

/** Returns the focused route, for a component that wraps the navigator and so has no route of its own. */
export function useCurrentRoute(): CurrentRoute | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState<CurrentRoute>();
  useEffect(() => {
    const readRoute = () => setRoute(container?.getCurrentRoute());
    readRoute();
    return container?.addListener('state', readRoute);
  }, [container]);
  return route;
}
