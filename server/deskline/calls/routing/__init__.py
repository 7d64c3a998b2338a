"""Decides who rings for a call, and where it goes when it is unanswered."""
