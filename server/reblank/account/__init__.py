"""Account details and deletion."""
