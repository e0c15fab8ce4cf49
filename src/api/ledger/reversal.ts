import { sql, type RawBuilder } from 'kysely';
import { flag, type Db, type StockMoveTable } from '../database/tables';
import { divide } from '../value/exact';
import { costFor, type UnitCost } from '../value/units';
import type { Movement, Stock } from './stock';

export type PastMove = StockMoveTable & {
  costBefore: UnitCost | null;
  /** The range of costs that the item has been given, by hand or by deliveries that stand. */
  lowest: UnitCost | null;
  highest: UnitCost | null;
  /** The move of the last of those deliveries, or 0. */
  lastReceived: number;
};

/** The moves that `which` selects from `stockMove as move`, the last first. */
export async function readPastMoves(tx: Db, which: RawBuilder<unknown>): Promise<PastMove[]> {
  const { rows } = await sql<PastMove>`
    with past as materialized (select * from stockMove as move where ${which}),
      given as materialized (
        select itemId, min(unitCost) as lowest, max(unitCost) as highest,
          max(number) filter (where stockMove.kind = 'received') as lastReceived
        from stockMove left join stockDocument on stockDocument.id = documentId
        where itemId in (select itemId from past) and reversedAt is null
          and stockMove.kind in ('opened', 'carried', 'revalued', 'received')
        group by itemId)
    select past.*, before.costAfter as costBefore, lowest, highest,
      coalesce(lastReceived, 0) as lastReceived
    from past left join given on given.itemId = past.itemId
    left join stockMove as before on before.itemId = past.itemId and before.number = past.number - 1
    order by past.number desc`.execute(tx);
  return rows;
}

/**
 * Takes a move back out of the average. While nothing else has moved it, the old cost returns whole.
 * What the goods still held cannot carry at a cost that the item has had becomes a correction.
 */
function costWithout(item: Stock, move: PastMove, typed: boolean): UnitCost | null {
  const at = typed ? item.typedCost : move.unitCost;
  if (item.unitCost === null || at === null || !item.tracked || move.quantity === 0) {
    return item.unitCost;
  }
  if (!typed && item.unitCost === move.costAfter && move.lastReceived < move.number) {
    return move.costBefore ?? item.unitCost;
  }
  const [held, gone] = [BigInt(Math.max(item.quantity, 0)), BigInt(move.quantity)];
  const [worth, count] =
    held > gone
      ? [held * BigInt(item.unitCost) - gone * BigInt(at), held - gone]
      : [BigInt(item.unitCost), 1n];
  // Compared before dividing, since a few units left can make the quotient too large to hold.
  const [lowest, highest] = [move.lowest ?? item.unitCost, move.highest ?? item.unitCost];
  if (worth < BigInt(lowest) * count) {
    return lowest;
  }
  return worth > BigInt(highest) * count ? highest : divide(worth, count);
}

/** Undoes a delivery's line, a count's, a loss or a return. */
export function reversal(item: Stock, move: PastMove): Movement {
  const { kind, unit, unitCost } = move;
  const [quantity, sold, lost] = [0 - move.quantity, 0 - move.sold, 0 - move.lost];
  // A cost typed since has revalued these goods too, so they go at it.
  const typed = item.typedAtMove > move.number;
  return {
    kind,
    reversal: flag(true),
    quantity,
    unit,
    unitCost,
    costAfter: costWithout(item, move, typed),
    sold,
    lost,
    entered: typed ? costFor(quantity, item.typedCost) + sold + lost : 0 - move.entered,
  };
}
