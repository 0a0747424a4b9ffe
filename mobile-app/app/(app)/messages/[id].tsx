export { ThreadScreen as default } from '../../../src/features/messages/ThreadScreen';
