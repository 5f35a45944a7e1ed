import type { TextSharing } from '../../src/shared/services/TextSharing';

/** Shows the text in a browser dialog, in place of the share sheet. */
export const fakeTextSharing: TextSharing = {
  async shareText(text) {
    // eslint-disable-next-line no-alert -- A desktop browser has no share sheet.
    window.alert(text);
  },
};
