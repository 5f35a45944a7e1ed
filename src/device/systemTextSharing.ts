import { Share } from 'react-native';
import type { TextSharing } from '../shared/services/TextSharing';

export const systemTextSharing: TextSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
