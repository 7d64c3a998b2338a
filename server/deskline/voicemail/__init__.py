"""Voicemail, greetings and transcripts."""
