import type { Markup } from '../value/markup';

/** What goes around a run of blocks on each of their pages, as column heads go over rows. */
export interface Frame {
  around: (blocks: Markup[]) => Markup;
  height: number;
}

/** A piece of a document that is never split between pages. */
export interface Block {
  content: Markup;
  /** The most that it can take, in pixels. */
  height: number;
  frame?: Frame;
  /** Goes on the same page as the block after it. */
  keepWithNext?: boolean;
}

export interface Room {
  firstPage: number;
  laterPages: number;
}

function heightAfter(last: Block | undefined, group: readonly Block[]): number {
  return group.reduce((height, { frame, ...block }, at) => {
    const opens = frame && frame !== (group[at - 1] ?? last)?.frame;
    return height + block.height + (opens ? frame.height : 0);
  }, 0);
}

function framed(page: readonly Block[]): Markup[] {
  const runs: Block[][] = [];
  page.forEach((block, at) =>
    block.frame && block.frame === page[at - 1]?.frame
      ? runs[runs.length - 1].push(block)
      : runs.push([block]),
  );
  return runs.map(run => run[0].frame?.around(run.map(block => block.content)) ?? run[0].content);
}

/** Fills pages in order, and returns what is on each. */
export function paginate(blocks: readonly Block[], room: Room): Markup[][] {
  const pages: Block[][] = [[]];
  let left = room.firstPage;
  let group: Block[] = [];

  blocks.forEach((block, at) => {
    group.push(block);
    if (block.keepWithNext && at < blocks.length - 1) {
      return;
    }
    let page = pages[pages.length - 1];
    if (page.length > 0 && heightAfter(page.at(-1), group) > left) {
      page = [];
      pages.push(page);
      left = room.laterPages;
    }
    left -= heightAfter(page.at(-1), group);
    page.push(...group);
    group = [];
  });
  return pages.map(framed);
}
