import { takingTurns } from '../workers/turns';

/** A read of all her records holds a connection for long, so one account's flood could take them all. */
export const inReadersTurn = takingTurns(2);
