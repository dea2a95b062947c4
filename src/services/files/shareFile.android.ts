import Share from 'react-native-share';
import type {ShareFile} from './shareFile';

// React Native's own Share drops the file on Android.
export const shareFile: ShareFile = async (url, type) => {
  const {success} = await Share.open({url, type, failOnCancel: false});
  // The library also says false when the receiving app sets no result. That is
  // left so, since a backup that was cancelled must never count as made.
  return success;
};
