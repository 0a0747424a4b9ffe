import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { bytes } from '../bytes';
import { instant } from '../columns';

/** Where the Socket.IO adapter passes on events too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});
