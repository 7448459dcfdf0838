import { Platform } from 'react-native';

/** For wording and behaviour that differ by platform. */
export const PLATFORM = Platform.OS as 'ios' | 'android' | 'web';
