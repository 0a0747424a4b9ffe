import {
  addBlock,
  liftBlock,
  listBlocked,
  listConversations,
  listThread,
  saveReadPosition,
  showConversation,
  showUnreadTotal,
  startConversation,
} from '../controllers/messages.controller';
import { teacherRoute } from './route';

export const messageRoutes = [
  teacherRoute('get', '/conversations', 'List conversations, latest first', listConversations),
  teacherRoute('post', '/conversations', 'Find or start the one with a teacher', startConversation),
  teacherRoute('get', '/conversations/unread', 'Count all unread messages', showUnreadTotal),
  teacherRoute('get', '/conversations/:id', 'Read a conversation', showConversation),
  teacherRoute('get', '/conversations/:id/messages', 'List messages, newest first', listThread),
  teacherRoute('put', '/conversations/:id/read', 'Move the read position', saveReadPosition),
  teacherRoute('get', '/me/blocked', 'List blocked teachers', listBlocked),
  teacherRoute('put', '/me/blocked/:userId', 'Block a teacher', addBlock),
  teacherRoute('delete', '/me/blocked/:userId', 'Unblock a teacher', liftBlock),
];
