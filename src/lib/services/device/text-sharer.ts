import Share from 'react-native-share';
import type { TextSharer } from '../services';

export const deviceTextSharer: TextSharer = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
