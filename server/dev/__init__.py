"""The development entry point, its demo company and its stand-ins for external services."""
