import { Button, type ButtonProps } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';

/** A button that writes to the server, and is therefore disabled while offline. */
export function ActionButton({ isDisabled, ...props }: ButtonProps) {
  const isOffline = useIsOffline();
  return <Button {...props} isDisabled={isDisabled || isOffline} />;
}
