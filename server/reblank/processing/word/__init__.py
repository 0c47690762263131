"""Image to Word: a page image becomes a layout document, and layout documents a .docx."""
