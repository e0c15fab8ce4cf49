import type { Markup } from '../value/markup';

/** A piece of the invoice that is never split between pages. */
export interface Block {
  content: Markup;
  /** The most that it can take, in pixels. */
  height: number;
  /** A row of the table, which needs column heads above it on each page. */
  isRow?: boolean;
  /** Goes on the same page as the block after it. */
  keepWithNext?: boolean;
}

export interface Room {
  firstPage: number;
  laterPages: number;
  columnHeads: number;
}

/** Fills pages in order. */
export function paginate(blocks: readonly Block[], room: Room): Block[][] {
  const pages: Block[][] = [[]];
  let left = room.firstPage;
  let group: Block[] = [];
  const heightOn = (page: Block[]) =>
    group.reduce((height, block) => height + block.height, 0) +
    (group[0].isRow && !page.at(-1)?.isRow ? room.columnHeads : 0);

  for (const block of blocks) {
    group.push(block);
    if (block.keepWithNext) {
      continue;
    }
    let page = pages[pages.length - 1];
    if (page.length > 0 && heightOn(page) > left) {
      page = [];
      pages.push(page);
      left = room.laterPages;
    }
    left -= heightOn(page);
    page.push(...group);
    group = [];
  }
  return pages;
}
