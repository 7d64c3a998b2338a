"""A phone server on aiortc, for development without Asterisk."""
