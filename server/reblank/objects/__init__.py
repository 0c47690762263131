"""Synced images and job results."""
