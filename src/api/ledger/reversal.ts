import { sql, type RawBuilder } from 'kysely';
import { flag, type Db, type StockMoveTable } from '../database/tables';
import { divide } from '../value/exact';
import { costFor, type UnitCost } from '../value/units';
import type { Movement, Stock } from './stock';

export type PastMove = StockMoveTable & { costBefore: UnitCost | null };

/** The moves that `which` selects from `stockMove as move`, the last first. */
export async function readPastMoves(tx: Db, which: RawBuilder<unknown>): Promise<PastMove[]> {
  const { rows } = await sql<PastMove>`select move.*, before.costAfter as costBefore
    from stockMove as move
    left join stockMove as before on before.itemId = move.itemId and before.number = move.number - 1
    where ${which} order by move.number desc`.execute(tx);
  return rows;
}

/** Takes a lot back out of the average. While nothing else has moved it, the old cost returns whole. */
function costWithout(item: Stock, move: PastMove): UnitCost | null {
  if (
    move.costAfter === move.costBefore ||
    item.typedAtMove > move.number ||
    item.unitCost === null
  ) {
    return item.unitCost;
  }
  const left = item.quantity - move.quantity;
  const worth =
    BigInt(item.quantity) * BigInt(item.unitCost) -
    BigInt(move.quantity) * BigInt(move.unitCost ?? 0);
  return item.unitCost !== move.costAfter && left > 0 && worth > 0n
    ? divide(worth, BigInt(left))
    : move.costBefore;
}

/** Undoes a delivery's line, a count's, a loss or a return. */
export function reversal(item: Stock, move: PastMove): Movement {
  const { kind, unit, unitCost } = move;
  const [quantity, sold, lost] = [0 - move.quantity, 0 - move.sold, 0 - move.lost];
  // A cost typed since has revalued these goods too, so they go at it.
  const typed = item.typedAtMove > move.number && item.typedCost !== unitCost;
  return {
    kind,
    reversal: flag(true),
    quantity,
    unit,
    unitCost,
    costAfter: costWithout(item, move),
    sold,
    lost,
    entered: typed ? costFor(quantity, item.typedCost) + sold + lost : 0 - move.entered,
  };
}
