"""Guest tokens, sign-in codes and sessions."""
