import {
  addReply,
  addTopic,
  editReply,
  editTopic,
  listReplies,
  listTopics,
  removeReply,
  removeTopic,
  showTopic,
} from '../controllers/forum.controller';
import { moderationRoutes } from './moderation.routes';
import { teacherRoute } from './route';

export const forumRoutes = [
  teacherRoute('get', '/forum/topics', 'List or search topics, newest first', listTopics),
  teacherRoute('post', '/forum/topics', 'Start a topic', addTopic),
  teacherRoute('get', '/forum/topics/:id', 'Read a topic', showTopic),
  teacherRoute('patch', '/forum/topics/:id', 'Edit an own topic', editTopic),
  teacherRoute('delete', '/forum/topics/:id', 'Delete an own topic and its replies', removeTopic),
  teacherRoute('get', '/forum/topics/:id/replies', 'List replies, oldest first', listReplies),
  teacherRoute('post', '/forum/topics/:id/replies', 'Reply to a topic', addReply),
  teacherRoute('patch', '/forum/topics/:id/replies/:replyId', 'Edit an own reply', editReply),
  teacherRoute('delete', '/forum/topics/:id/replies/:replyId', 'Delete an own reply', removeReply),
  ...moderationRoutes,
];
