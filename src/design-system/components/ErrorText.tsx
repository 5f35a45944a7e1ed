import { useAnnouncement } from '../useAnnouncement';
import { Text } from './Text';

/** A validation or save error, shown beside its cause and announced to screen readers. */
export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
