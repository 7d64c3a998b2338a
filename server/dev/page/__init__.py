"""The page at /dev."""
