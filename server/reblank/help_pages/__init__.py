"""The help, privacy and terms pages that the app opens in a browser."""
