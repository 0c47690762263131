"""Processing jobs: submission, execution and expiry."""
