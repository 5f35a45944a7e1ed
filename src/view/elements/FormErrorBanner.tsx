import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner } from '../../design-system';

/** Shows a form's `root` error: a failed save that concerns no single field. */
export function FormErrorBanner({ message }: { message: string | undefined }) {
  return message ? (
    <Banner tone="danger" icon={CircleAlert} message={message} />
  ) : null;
}
