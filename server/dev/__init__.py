"""Development entry point. Production runs with this directory deleted."""
