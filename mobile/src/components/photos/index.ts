export { PhotoStatus } from './PhotoStatus';
export { Picture } from './Picture';
export { PrivateImage } from './PrivateImage';
