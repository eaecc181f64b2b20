export {default as PaywallScreen} from './PaywallScreen';
export {default as PurchaseObserver} from './PurchaseObserver';
