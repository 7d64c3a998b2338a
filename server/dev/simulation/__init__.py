"""Colleagues and external callers that need no browser tab."""
