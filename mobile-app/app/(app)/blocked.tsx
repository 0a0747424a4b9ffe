export { BlockedScreen as default } from '../../src/features/messages/BlockedScreen';
