"""The page at /dev. Each file in `templates/sections` is one section, in name order."""
