export { default } from '@porchlight/mobile/src/services/mediaStore';
