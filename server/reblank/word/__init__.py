"""Export of edited layout documents as a .docx."""
