"""Turns voicemail into text."""
