import { Share } from 'react-native';

export const canShareText = () => true;

/** Opens the system share sheet with `message`. */
export const shareText = (message) => Share.share({ message });
