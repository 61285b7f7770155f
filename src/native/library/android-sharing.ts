import { copyFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../../platform/library';
import { createOutgoingFile } from './outgoing-files';

export const androidSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const url = await createOutgoingFile(fileName, (path) => writeFile(path, text, 'utf8'));
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
  async shareFile({ path, fileName, mimeType }) {
    const url = await createOutgoingFile(fileName, (copyPath) => copyFile(path, copyPath));
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
