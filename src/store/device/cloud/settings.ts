import { Platform } from 'react-native';
import ids from '../../../../cloud.json';
import type { CloudHosts } from './hosts';

export const cloudHosts: CloudHosts = {
  drive: {
    name: 'Google Drive',
    api: 'https://www.googleapis.com',
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    clientId: (Platform.OS === 'ios' ? ids.googleIosClientId : ids.googleAndroidClientId).trim(),
  },
  dropbox: {
    name: 'Dropbox',
    www: 'https://www.dropbox.com',
    api: 'https://api.dropboxapi.com',
    content: 'https://content.dropboxapi.com',
    clientId: ids.dropboxAppKey.trim(),
  },
};
