"""Reblank's HTTP API and job worker."""
