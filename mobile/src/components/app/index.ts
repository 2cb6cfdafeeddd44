export { AppScreen } from './AppScreen';
export { TimeZoneOffer } from './TimeZoneOffer';
