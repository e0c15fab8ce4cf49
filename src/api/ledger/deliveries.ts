import { sql } from 'kysely';

/** For a subquery on `item`: its standing deliveries, as `move`, since its cost was last typed. */
export const FROM_DELIVERIES = sql`from stockMove as move indexed by stockMoveReceived
  left join stockDocument on stockDocument.id = documentId
  where itemId = item.id and move.kind = 'received' and number > item.typedAtMove
    and reversedAt is null`;
