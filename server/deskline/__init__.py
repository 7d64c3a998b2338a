"""The Deskline server."""
