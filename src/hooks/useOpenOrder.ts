import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens an order: its detail for a retailer, its checklist for a picker. */
export function useOpenOrder(): (orderId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    orderId => navigation.navigate('Order', { orderId }),
    [navigation],
  );
}
