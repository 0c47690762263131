import type { Block, LayoutDocument, Paragraph } from '@/api/word';

export type ParagraphsById = Record<string, Paragraph>;

/** Returns `layout` with each paragraph that has an entry in `replacements` replaced. */
export function replaceParagraphs(
  layout: LayoutDocument,
  replacements: ParagraphsById,
): LayoutDocument {
  const replace = (paragraph: Paragraph) => replacements[paragraph.id] ?? paragraph;

  function replaceInBlock(block: Block): Block {
    if (block.kind === 'figure') return block;
    if (block.kind === 'paragraph') return replace(block);
    const cells = block.cells.map((cell) => ({ ...cell, paragraph: replace(cell.paragraph) }));
    return { ...block, cells };
  }

  return {
    ...layout,
    header: layout.header.map(replace),
    sections: layout.sections.map(({ columns }) => ({
      columns: columns.map((column) => ({ ...column, blocks: column.blocks.map(replaceInBlock) })),
    })),
    footer: layout.footer.map(replace),
  };
}

export function hasColumns(layout: LayoutDocument): boolean {
  return layout.sections.some(({ columns }) => columns.length > 1);
}
