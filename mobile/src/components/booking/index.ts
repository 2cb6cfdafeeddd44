export { BookingBlocked } from './BookingBlocked';
export { BookingSheet } from './BookingSheet';
export { EarlierTimeBanner } from './EarlierTimeBanner';
export { MoveSheet } from './MoveSheet';
export { NoTimes } from './NoTimes';
export { RepeatOffer } from './RepeatOffer';
export { useTermWords } from './useTermWords';
