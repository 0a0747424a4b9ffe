export { ConversationsScreen as default } from '../../../src/features/messages/ConversationsScreen';
