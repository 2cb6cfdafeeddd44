export { CardOnFile } from './CardOnFile';
export { CardSheet } from './CardSheet';
export { PaymentMethodRow } from './PaymentMethodRow';
export { usePriceName } from './usePriceName';
