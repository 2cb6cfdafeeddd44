export { AppScreen } from './AppScreen';
export { HomeTile } from './HomeTile';
export { TimeZoneOffer } from './TimeZoneOffer';
