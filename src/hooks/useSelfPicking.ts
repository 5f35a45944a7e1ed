import { useNavigation } from '@react-navigation/native';
import { useAssignSelfAsPickerMutation } from '../shared/redux/ordersApi';
import { useRunAction } from './useRunAction';

/** Lets a retailer become an order's picker and open its checklist. */
export function useSelfPicking(orderId: string) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [assignSelf, { isLoading }] = useAssignSelfAsPickerMutation();
  const openChecklist = () => navigation.navigate('OrderPicking', { orderId });
  const startPicking = () =>
    runAction(() => assignSelf({ orderId }).unwrap().then(openChecklist));
  return { startPicking, openChecklist, isLoading };
}
