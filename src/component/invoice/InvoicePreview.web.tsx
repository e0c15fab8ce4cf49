import type { CSSProperties, ReactElement } from 'react';

// A frame is see-through only while its colour scheme is that of the page inside it.
const FRAME: CSSProperties = { flex: 1, minHeight: 0, border: 0, colorScheme: 'light' };

export function InvoicePreview({ html, label }: { html: string; label: string }): ReactElement {
  // A new frame for new content, since a frame that loads again adds a step to the Back button.
  return <iframe key={html} title={label} srcDoc={html} sandbox="" style={FRAME} />;
}
