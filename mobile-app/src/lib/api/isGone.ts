import { Refusal } from '@divit/domain/validation/refusal';

/** Whether the server has said that a thing no longer exists, so that its last read must not be shown. */
export const isGone = ({ error }: { error: unknown }): boolean =>
  error instanceof Refusal && error.status === 404;
