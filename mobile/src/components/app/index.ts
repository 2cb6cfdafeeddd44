export { AppScreen } from './AppScreen';
export { HomeTile } from './HomeTile';
export { LeaveGuard } from './LeaveGuard';
export { TimeZoneOffer } from './TimeZoneOffer';
