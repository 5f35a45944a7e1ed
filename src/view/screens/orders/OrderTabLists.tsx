import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import type { OrderTab } from '../../../shared/api/schema.generated';
import { OrderList, type OrderListProps } from '../../elements/OrderList';

// The alerts keep these two lists current on every screen, so keeping them mounted adds no request.
const RETAINED_TABS: OrderTab[] = ['pending', 'active'];
const ACTIVITY_STATE = { detached: 0, active: 2 } as const;

/** Shows the list of `tab`. A retained list stays mounted and detached while it is not shown, as a tab navigator's screens do. */
export function OrderTabLists({
  tab: selectedTab,
  ...listProps
}: OrderListProps) {
  // The other lists mount after the first frame.
  const retainedTabs = useDeferredValue(RETAINED_TABS, []);
  const mountedTabs = retainedTabs.includes(selectedTab)
    ? retainedTabs
    : [...retainedTabs, selectedTab];
  return (
    <ScreenContainer style={styles.fill}>
      {mountedTabs.map(tab => (
        <Screen
          key={tab}
          activityState={
            tab === selectedTab
              ? ACTIVITY_STATE.active
              : ACTIVITY_STATE.detached
          }
          style={StyleSheet.absoluteFill}
        >
          <View
            aria-hidden={tab !== selectedTab}
            collapsable={false}
            style={styles.fill}
          >
            <OrderList tab={tab} {...listProps} />
          </View>
        </Screen>
      ))}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
