"""Image processing: an image in, a result out. Independent of Flask and SQLAlchemy."""
