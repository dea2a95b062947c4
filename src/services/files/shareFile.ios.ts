import {Share} from 'react-native';
import type {ShareFile} from './shareFile';

export const shareFile: ShareFile = async url => {
  const {action} = await Share.share({url});
  return action === Share.sharedAction;
};
